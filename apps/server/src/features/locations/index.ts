export { createLocation } from './createLocation';
export { deleteLocation } from './deleteLocation';
export { findLocationView, getLocationView } from './locationViews';
export { addMember, removeMember } from './members';
