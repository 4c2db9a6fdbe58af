import { POUR_ML } from '../../common/volume.js';
import { FEWEST_POURS } from '../../whisky/flights.js';
import { anotherLineup } from '../planner/another.js';
import { inPourOrder, isAmong, without, withPour, withPours } from '../planner/lineup.js';
import { isOnOfferFor } from '../planner/pool.js';
import { isGuest } from '../planner/pour.js';
import { proposeLineup } from '../planner/propose.js';
import { assessLineup } from '../planner/readiness.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Pour } from '../planner/pour.js' */
/** @import { Plan } from './flight.js' */

// The ways in which a plan changes. Each takes a plan and returns the next.

/**
 * `withoutAbv` has the ids of the bottles that are left out for want of one.
 * @typedef {{bottles: Pour[], lastTasted: Map<string, Day>, withoutAbv?: string[]}} Cellar
 */

/** @param {Plan} plan */
export const termsOf = ({ people, pourMl, openOnly }) => ({ people, pourMl, openOnly });

/**
 * No proposal may replace a pour that is in the glass, or for a guest's bottle.
 * @param {Pour} pour
 */
const isFixed = (pour) => Boolean(pour.poured) || isGuest(pour);

/** @type {(plan: Plan) => (pour: Pour) => boolean} */
const isChosenIn = (plan) => (pour) => isFixed(pour) || plan.handPicked.includes(pour.id);

/** @type {(plan: Plan, pours: Pour[]) => Plan} */
const holding = (plan, pours) => ({
  ...plan,
  pours,
  size: Math.max(FEWEST_POURS, pours.length, plan.theme ? plan.size : 0),
  handPicked: plan.handPicked.filter((id) => pours.some((pour) => pour.id === id)),
});

/** @type {(plan: Plan, kept: Pour[], cellar: Cellar) => Pour[]} */
export const proposalAround = (plan, kept, { bottles, lastTasted }) =>
  plan.theme
    ? proposeLineup(bottles, plan.theme, plan.size, lastTasted, { ...termsOf(plan), kept })
    : kept;

/**
 * Without a theme the pours stay, and are the user's own from then on.
 * @type {(plan: Plan, theme: ThemeId | null, cellar: Cellar) => Plan}
 */
export function withTheme(plan, theme, cellar) {
  const next = { ...plan, theme };
  if (!theme) return holding({ ...next, handPicked: plan.pours.map(({ id }) => id) }, plan.pours);
  return holding(next, proposalAround(next, plan.pours.filter(isFixed), cellar));
}

/**
 * Adds what the cellar can give to the pours that stay.
 * @type {(plan: Plan, cellar: Cellar, staying?: Pour[]) => Plan}
 */
export const filledUp = (plan, cellar, staying = plan.pours) =>
  holding(plan, withPours(plan.pours, proposalAround(plan, staying, cellar), plan.theme));

/**
 * Drops proposed pours only, first those that the planner would miss least.
 * @type {(plan: Plan, cellar: Cellar) => Plan}
 */
function cutDown(plan, { lastTasted }) {
  const chosen = plan.pours.filter(isChosenIn(plan));
  const best = proposalAround(plan, chosen, { bottles: plan.pours, lastTasted });
  const staying = [...best, ...without(plan.pours, best)].slice(
    0,
    Math.max(plan.size, best.length),
  );
  return holding(plan, plan.pours.filter(isAmong(staying)));
}

/**
 * Adds or drops only the difference. A lineup that is all the planner's own is proposed anew where
 * that is readier, as a Proof Ladder with no room between its rungs is.
 * @type {(plan: Plan, size: number, cellar: Cellar) => Plan}
 */
export function withSize(plan, size, cellar) {
  if (size < plan.pours.length) return cutDown({ ...plan, size }, cellar);
  const grown = filledUp({ ...plan, size }, cellar);
  if (plan.theme !== 'proofLadder' || plan.pours.some(isChosenIn(plan))) return grown;
  const fresh = filledUp({ ...plan, size }, cellar, []);
  const score = (/** @type {Plan} */ { pours }) =>
    assessLineup(pours, plan.theme, plan).readiness ?? 0;
  return fresh.pours.length >= grown.pours.length && score(fresh) > score(grown) ? fresh : grown;
}

/**
 * Changes who is served, or from which bottles, and replaces the proposed pours that no longer do.
 * @type {(plan: Plan, changes: Partial<Plan>, cellar: Cellar) => Plan}
 */
export function withTerms(plan, changes, cellar) {
  const next = { ...plan, ...changes };
  const [isChosen, isOnOffer] = [isChosenIn(plan), isOnOfferFor(termsOf(next))];
  const staying = plan.pours.filter((pour) => isChosen(pour) || isOnOffer(pour));
  return filledUp(next, cellar, staying);
}

/**
 * Undefined when every lineup has been seen.
 * @type {(plan: Plan, seen: Pour[][], cellar: Cellar) => Plan | undefined}
 */
export function withAnotherLineup(plan, seen, { bottles, lastTasted }) {
  const { theme, size, pours } = plan;
  const terms = { ...termsOf(plan), kept: pours.filter(isFixed) };
  const next = theme && anotherLineup([...seen, pours], bottles, theme, size, lastTasted, terms);
  return next ? holding(plan, next) : undefined;
}

/**
 * The slot past the end adds a pour.
 * @type {(plan: Plan, slot: number, bottle: Pour) => Plan}
 */
export const withChoice = (plan, slot, bottle) =>
  holding(
    { ...plan, handPicked: [...plan.handPicked, bottle.id] },
    withPour(plan.pours, slot, bottle, plan.theme),
  );

/** @type {(plan: Plan, pour: Pour) => Plan} */
export const withoutPour = (plan, pour) =>
  holding({ ...plan, size: 0 }, without(plan.pours, [pour]));

/**
 * The plan of a flight whose every bottle the user picked.
 * @type {(pours: Pour[], pourMl: number) => Plan}
 */
export const ownPlan = (pours, pourMl) => ({
  ...emptyPlan(pours.length, pourMl),
  pours: inPourOrder(pours, null),
  handPicked: pours.map(({ id }) => id),
});

/** @type {(size: number, pourMl: number) => Plan} */
export const emptyPlan = (size, pourMl) => ({
  theme: null,
  size,
  date: null,
  people: 1,
  guestIds: [],
  pourMl,
  openOnly: false,
  handPicked: [],
  pours: [],
  ticked: [],
});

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
