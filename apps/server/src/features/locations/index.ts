export { createLocation } from './createLocation';
export { findLocationView } from './locationViews';
