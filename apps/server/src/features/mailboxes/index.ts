export { createMailbox } from './mailboxes';
