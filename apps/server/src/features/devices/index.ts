export { cancelLocationPairings, cancelUserPairings } from './unpairing';
