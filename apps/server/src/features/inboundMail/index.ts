export { inspectMessage } from './inspectMessage';
export { readImageMetadata } from './parser/imageMetadata';
export { parseCaptureTime } from './parser/parseCaptureTime';
export { type SmtpOptions, startSmtpServer } from './smtp/smtpServer';
