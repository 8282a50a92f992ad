export { findSession } from './sessions';
export { registerUser } from './passwordAuthentication';
export { getUser } from './users';
