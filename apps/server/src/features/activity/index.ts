export { updateActivitySummaries } from './updateSummaries';
