export { findBounceUserId } from './email/bounceAddress';
export { handleBounceMessage } from './email/handleBounceMessage';
export { queueMail } from './email/queueMail';
export { formatLocalTime } from './formatLocalTime';
export { isChannelActive, isInQuietHours } from './rules';
export { listRecipients, type Recipient } from './settings/recipients';
export { ALERT_TEXTS } from './texts';
