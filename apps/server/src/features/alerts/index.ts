export { findBounceUserId } from './email/bounceAddress';
export { handleBounceMessage } from './email/handleBounceMessage';
