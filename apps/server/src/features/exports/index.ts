export { getUserExportDirectory } from './exportRecords';
