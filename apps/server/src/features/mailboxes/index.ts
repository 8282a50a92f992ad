export { createMailbox, createMailboxView } from './mailboxes';
export { findMailboxByAddress, getMailbox, type MailboxRow } from './queries';
