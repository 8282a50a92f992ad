import { createTemplateDatabase } from './testDatabases';

export default createTemplateDatabase;
