/** The stable exports. Workspaces import everything else by path, as `@rackmates/core/rules/units`. */
export { getWeekStart } from './rules/calendar';
export { estimateOneRepMax } from './rules/recordValues';
export { convertFromKg, convertToKg } from './rules/units';
