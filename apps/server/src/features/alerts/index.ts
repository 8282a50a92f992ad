export { findBounceUserId } from './email/bounceAddress';
export { handleBounceMessage } from './email/handleBounceMessage';
export { queueMail } from './email/queueMail';
export { createUnsubscribeUrl } from './email/unsubscribeUrl';
export { formatLocalTime } from './formatLocalTime';
export { createAlertImageUrl } from './image/alertImageUrl';
export { isChannelActive, isInQuietHours } from './rules';
export { listRecipients, type Recipient } from './settings/recipients';
export { ALERT_TEXTS } from './texts';
