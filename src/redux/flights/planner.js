// The planner's two pure functions. Nothing they import needs React Native.
export { assessLineup } from '../planner/readiness.js';
export { proposeLineup } from '../planner/propose.js';
