import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { selectCellar, selectBottlesById } from '../../redux/bottles/selectors';
import { planFields, planOf, poursToday } from '../../redux/flights/flight';
import { FEWEST_POURS, USUAL_POURS } from '../../redux/planner/pour';
import { reportOnPlan } from '../../redux/flights/planReport';
import { selectProposal } from '../../redux/flights/selectors';
import { flightAdded } from '../../redux/flights/kind';
import { useAppSelector, useAppStore } from '../../redux/hooks';

/** @import { Plan } from '../../redux/flights/flight' */
/** @import { Flight } from '../../redux/flights/kind' */
/** @import { Pour } from '../../redux/planner/pour' */
/** @import { ThemeId } from '../../redux/planner/themes' */

/**
 * A plan as it is being worked on. Changes wait for Save, except that a saved plan with no other
 * change stores a tick at once.
 * @param {string} id
 * @param {Flight | undefined} flight
 * @param {ThemeId} firstTheme
 */
export function usePlan(id, flight, firstTheme) {
  const dispatch = useDispatch();
  const store = useAppStore();
  const bottles = useAppSelector(selectCellar);
  const bottlesById = useAppSelector(selectBottlesById);

  /** @type {(theme: ThemeId, size: number) => Omit<Plan, 'ticked'>} */
  const proposal = (theme, size) => ({
    theme,
    size,
    pours: selectProposal(store.getState(), theme, size),
  });
  const [working, setWorking] = useState(
    /** @returns {Plan} */ () =>
      flight ? planOf(flight) : { ...proposal(firstTheme, USUAL_POURS), ticked: [] },
  );
  // Leafing through proposals is no change worth a question; it is once the plan is saved.
  const [changed, setChanged] = useState(false);

  const plan = useMemo(
    () => ({ ...working, pours: poursToday(working.pours, bottlesById) }),
    [working, bottlesById],
  );
  const report = useMemo(() => reportOnPlan(plan, bottles), [plan, bottles]);

  /** @type {(next: Plan, changes?: Partial<Flight>) => void} */
  const write = (next, changes) => {
    dispatch(flightAdded({ id, ...planFields(next), ...changes }));
    setWorking(next);
    setChanged(false);
  };
  /** @param {Partial<Plan>} changes */
  const edit = (changes, matters = true) => {
    setWorking({ ...plan, ...changes });
    if (matters) setChanged(true);
  };

  return {
    plan,
    report,
    changed,

    /** @type {(theme: ThemeId, size: number) => void} */
    propose: (theme, size) => edit(proposal(theme, size), Boolean(flight)),

    /** @param {Pour[]} pours */
    setPours(pours) {
      const removed = pours.length < plan.pours.length;
      edit({ pours, size: Math.max(FEWEST_POURS, pours.length, removed ? 0 : plan.size) });
    },

    /** @param {string} task */
    tick(task) {
      const others = plan.ticked.filter((other) => other !== task);
      const ticked = others.length < plan.ticked.length ? others : [...others, task];
      if (flight && !changed) write({ ...plan, ticked });
      else edit({ ticked });
    },

    /** @param {Partial<Flight>} [changes] */
    save: (changes) => write(plan, changes),
  };
}
