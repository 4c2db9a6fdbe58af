import { useMemo, useState } from 'react';
import { useToast } from '../../../components/overlays/Toast';
import { changedFields, findRecord } from '../../../redux/common/collections';
import { listWords } from '../../../redux/common/text';
import {
  checklistOf,
  planOf,
  poursToday,
  withPoured,
} from '../../../redux/features/flights/flight';
import { reportOnPlan } from '../../../redux/features/flights/planReport';
import * as revise from '../../../redux/features/flights/revise';
import { planAdded, planEdited } from '../../../redux/features/flights/save';
import {
  selectFlightTastings,
  selectPlannerCellar,
} from '../../../redux/features/flights/selectors';
import { namesakesOf, withShownNames } from '../../../redux/features/flights/shownNames';
import { without } from '../../../redux/features/planner/lineup';
import { namesOf } from '../../../redux/features/planner/pour';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { flightEdited } from '../../../redux/records/kinds/flights';
import { selectBottlesById, selectCellar } from '../../../redux/records/selectors/bottles';
import { selectScoresOfFlight } from '../../../redux/records/selectors/people';
import { USUAL_POURS } from '../../../redux/whisky/flights';
import { useSave } from '../../shared/useSave';

/** @import { Evening, Plan } from '../../../redux/features/flights/flight' */
/** @import { Pour } from '../../../redux/features/planner/pour' */
/** @import { Flight } from '../../../redux/records/kinds/flights' */
/** @import { ThemeId } from '../../../redux/whisky/flights' */

/** @param {Plan} plan */
const comparable = (plan) => ({
  ...plan,
  pours: plan.pours.map(({ id, broughtBy = null }) => [id, broughtBy]),
});

/**
 * The fields of `after` that differ from `before`. Pours are told apart by bottle and bringer alone.
 * @type {(before: Plan, after: Plan) => Partial<Plan>}
 */
function changesTo(before, after) {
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
function useWorkingPlan(id, flight, firstPlan) {
  const bottlesById = useAppSelector(selectBottlesById);
  const cellar = useAppSelector(selectCellar);
  const { strengthUnit } = useAppSelector(selectSettings);
  const tastings = useAppSelector((state) => selectFlightTastings(state, id));
  const scores = useAppSelector((state) => selectScoresOfFlight(state, id));
  const [first] = useState(() => (flight ? planOf(flight) : firstPlan()));
  const [edits, setEdits] = useState(/** @type {Partial<Plan>} */ ({}));
  const base = useMemo(() => (flight ? planOf(flight) : first), [flight, first]);

  const plan = useMemo(() => {
    // The store knows the last name of a bottle that has been deleted.
    const lastKnown = (edits.pours ?? base.pours).map((pour) =>
      bottlesById.has(pour.id) ? pour : (findRecord(base.pours, pour.id) ?? pour),
    );
    const pours = withPoured(poursToday(lastKnown, bottlesById), tastings, scores, flight?.lowered);
    const named = withShownNames(pours, bottlesById, strengthUnit, namesakesOf(pours, cellar));
    return { ...base, ...edits, pours: named };
  }, [base, edits, bottlesById, cellar, strengthUnit, tastings, scores, flight?.lowered]);

  return {
    plan,
    edited: Object.keys(changesTo(base, plan)).length > 0,
    /** @param {Partial<Plan>} changes */
    edit: (changes) => setEdits((earlier) => ({ ...earlier, ...changes })),
    forgetEdits: () => setEdits({}),
  };
}

/** @typedef {ReturnType<typeof usePlan>} Planning */

/**
 * A plan as it is being worked on. Changes wait for Save, except that a saved plan with no other
 * change stores a tick at once.
 * @param {string} id
 * @param {Flight | undefined} flight
 * @param {ThemeId | null} firstTheme
 */
export function usePlan(id, flight, firstTheme) {
  const dispatch = useAppDispatch();
  const save = useSave();
  const show = useToast();
  const cellar = useAppSelector(selectPlannerCellar);
  const bottlesById = useAppSelector(selectBottlesById);
  const { pourMl, volumeUnit, strengthUnit } = useAppSelector(selectSettings);
  const { plan, edited, edit, forgetEdits } = useWorkingPlan(id, flight, () =>
    revise.withTheme(revise.emptyPlan(USUAL_POURS, pourMl), firstTheme, cellar),
  );
  const report = useMemo(
    () => reportOnPlan(plan, cellar, volumeUnit, strengthUnit),
    [plan, cellar, volumeUnit, strengthUnit],
  );
  // Each step holds the old values of the fields that it changed.
  const [steps, setSteps] = useState(/** @type {Partial<Plan>[]} */ ([]));
  const [seen, setSeen] = useState(/** @type {Pour[][]} */ ([]));
  // Leaving after Another proposal asks nothing, unless the plan has been saved before.
  const [touched, setTouched] = useState(false);
  const changed = flight ? edited : touched;

  /** @param {Partial<Plan>} step */
  function takeBack(step) {
    edit(step);
    setSteps((all) => all.slice(0, Math.max(0, all.indexOf(step))));
    setSeen([]);
  }

  /** @type {(next: Plan, how?: 'byHand' | 'proposed') => void} */
  function change(next, how = 'byHand') {
    const step = changesTo(next, plan);
    if (!Object.keys(step).length) return;
    edit(changesTo(plan, next));
    setSteps([...steps, step]);
    setSeen([]);
    if (how === 'byHand') setTouched(true);
    const lost = without(plan.pours, next.pours);
    if (lost.length && (how === 'byHand' || flight || touched)) {
      const names = lost.length > 2 ? `${lost.length} pours` : listWords(namesOf(lost));
      const verb = without(next.pours, plan.pours).length ? 'Replaced' : 'Removed';
      show({ text: `${verb} ${names}`, action: { label: 'Undo', onPress: () => takeBack(step) } });
    }
  }

  return {
    id,
    plan,
    report,
    changed,
    undo: steps.length ? () => takeBack(steps[steps.length - 1]) : undefined,

    /** @param {ThemeId | null} theme */
    setTheme: (theme) => change(revise.withTheme(plan, theme, cellar), 'proposed'),

    /** @param {number} size */
    setSize(size) {
      const next = revise.withSize(plan, size, cellar);
      change(next, 'proposed');
      if (next.pours.length > size) {
        show({ text: 'Pours that you chose or tasted stay. Remove one by hand to go lower.' });
      }
    },

    /** @param {boolean} openOnly */
    setOpenOnly: (openOnly) => change(revise.withTerms(plan, { openOnly }, cellar), 'proposed'),

    /**
     * A saved lineup stays, and its gaps say which bottles fall short.
     * @param {Evening} evening
     */
    setEvening(evening) {
      const sameAmounts = evening.people === plan.people && evening.pourMl === plan.pourMl;
      change(
        flight || sameAmounts ? { ...plan, ...evening } : revise.withTerms(plan, evening, cellar),
      );
    },

    another() {
      const next = revise.withAnotherLineup(plan, seen, cellar);
      if (!next) return show({ text: 'Your cellar has no other lineup for this plan.' });
      change(next, 'proposed');
      setSeen([...seen, plan.pours]);
    },

    fillUp: () => change(revise.filledUp(plan, cellar)),

    /** @type {(slot: number, bottle: Pour) => void} */
    choose: (slot, bottle) => change(revise.withChoice(plan, slot, bottle)),

    /** @param {Pour} pour */
    remove: (pour) => change(revise.withoutPour(plan, pour)),

    /** @param {Pour[]} pours */
    reorder: (pours) => change({ ...plan, pours }),

    /** @param {string} task */
    tick(task) {
      const others = plan.ticked.filter((other) => other !== task);
      const ticked = others.length < plan.ticked.length ? others : [...others, task];
      if (flight && !changed) {
        forgetEdits();
        dispatch(flightEdited(id, { checklist: checklistOf({ ...plan, ticked }) }));
      } else {
        edit({ ticked });
        setTouched(true);
      }
    },

    /** @param {string} [name] For a plan's first save. */
    save(name = '') {
      const action = flight
        ? planEdited(flight, plan, bottlesById)
        : planAdded({ id, kind: 'planned', name }, plan, bottlesById);
      void save(action, 'Plan saved');
      setSteps([]);
      forgetEdits();
    },
  };
}
