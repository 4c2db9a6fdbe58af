import { POUR_ML } from '../common/volume.js';
import { emptyPlan } from './revise.js';

/** @import { Plan } from './flight.js' */

/** @type {Plan} Shown while the cellar is empty. It never enters the store. */
export const SAMPLE_PLAN = {
  ...emptyPlan(3, POUR_ML),
  theme: 'peatLadder',
  pours: [
    { name: 'A fruity Speyside', region: 'Speyside', abv: 43, peatLevel: 0, levelPct: 80 },
    { name: 'A coastal Campbeltown', region: 'Campbeltown', abv: 46, peatLevel: 2, levelPct: 60 },
    { name: 'A smoky Islay', region: 'Islay', abv: 57.1, peatLevel: 4, levelPct: 45 },
  ].map((pour) => ({ ...pour, id: pour.region, distillery: null, caskType: null, status: 'open' })),
};
