export { type SmtpOptions, startSmtpServer } from './smtpServer';
