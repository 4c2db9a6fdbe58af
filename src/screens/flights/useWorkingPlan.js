import { useMemo, useState } from 'react';
import { selectBottlesById } from '../../redux/bottles/selectors';
import { changedFields, findRecord } from '../../redux/common/records';
import { planOf, poursToday, withPoured } from '../../redux/flights/flight';
import { selectFlightTastings } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';

/** @import { Plan } from '../../redux/flights/flight' */
/** @import { Flight } from '../../redux/flights/kind' */

/** @param {Plan} plan */
const comparable = (plan) => ({ ...plan, pours: plan.pours.map(({ id }) => id) });

/**
 * The fields of `after` that differ from `before`. Pours are told apart by their bottles alone.
 * @type {(before: Plan, after: Plan) => Partial<Plan>}
 */
export function changesTo(before, after) {
  const { pours, ...changes } = changedFields(comparable(before), comparable(after));
  return pours ? { ...changes, pours: after.pours } : changes;
}

/**
 * A plan with the edits that wait for Save. Only the edited fields are held here, so the rest
 * follows the store.
 * @param {string} id
 * @param {Flight | undefined} flight
 * @param {() => Plan} firstPlan
 */
export function useWorkingPlan(id, flight, firstPlan) {
  const bottlesById = useAppSelector(selectBottlesById);
  const tastings = useAppSelector((state) => selectFlightTastings(state, id));
  const [first] = useState(() => (flight ? planOf(flight) : firstPlan()));
  const [edits, setEdits] = useState(/** @type {Partial<Plan>} */ ({}));
  const base = useMemo(() => (flight ? planOf(flight) : first), [flight, first]);

  const plan = useMemo(() => {
    // The store knows the last name of a bottle that has been deleted.
    const lastKnown = (edits.pours ?? base.pours).map((pour) =>
      bottlesById.has(pour.id) ? pour : (findRecord(base.pours, pour.id) ?? pour),
    );
    const pours = withPoured(poursToday(lastKnown, bottlesById), tastings, flight?.lowered);
    return { ...base, ...edits, pours };
  }, [base, edits, bottlesById, tastings, flight?.lowered]);

  return {
    plan,
    edited: Object.keys(changesTo(base, plan)).length > 0,
    /** @param {Partial<Plan>} changes */
    edit: (changes) => setEdits((earlier) => ({ ...earlier, ...changes })),
    forgetEdits: () => setEdits({}),
  };
}
