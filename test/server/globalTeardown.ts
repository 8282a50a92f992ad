import { dropTestDatabases } from './testDatabases';

export default dropTestDatabases;
