// The planner's two pure functions. Nothing they import needs React Native.
export { assessLineup } from './assess.js';
export { proposeLineup } from './propose.js';
