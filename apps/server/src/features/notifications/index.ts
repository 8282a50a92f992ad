export { listPushDevices } from './pushDevices';
export { type PushDependencies, sendPushToDevices, sendPushToUser } from './sendPushToUser';
