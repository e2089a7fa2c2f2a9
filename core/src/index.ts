/** The stable exports. Workspaces import everything else by path, as `@rackmates/core/rules/units`. */
export { getExerciseGuide } from './guides/exerciseGuide';
export { parseHistoryCsv } from './import/historyParser';
export { parsePlanLines } from './import/plan/planParser';
export { getWeekStart } from './rules/calendar';
export { computePlateLoad } from './rules/plates';
export { getNextLoad } from './rules/progression/nextLoad';
export { getRankTier } from './rules/ranks';
export { estimateOneRepMax } from './rules/recordValues';
export { suggestSets } from './rules/suggestions/suggestSets';
export { convertFromKg, convertToKg } from './rules/units';
