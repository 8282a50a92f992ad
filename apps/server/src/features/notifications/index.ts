export { type PushDependencies, sendPushToUser } from './sendPushToUser';
