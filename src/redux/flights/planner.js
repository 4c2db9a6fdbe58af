// The planner's two pure functions. Nothing they import needs React Native.
export { assessLineup } from '../features/planner/readiness.js';
export { proposeLineup } from '../features/planner/propose.js';
