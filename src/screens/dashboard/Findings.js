import {
  BottleWineIcon,
  CircleCheckIcon,
  ClockIcon,
  DropletIcon,
  GlassWaterIcon,
  NotebookPenIcon,
  StarIcon,
} from '../../components/icons';
import { Card } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { plural } from '../../redux/common/text';
import { useLists } from './useLists';

/** @import { Icon } from '../../components/icons' */
/** @import { CellarFigures } from '../../redux/features/dashboard/cellar' */
/** @import { Bottle } from '../../redux/records/kinds/bottles' */

/** @param {{icon: Icon, title: string, note: string, bottles: Bottle[]}} props */
function Finding({ bottles, ...row }) {
  const { showBottles } = useLists();
  return <MenuRow {...row} onPress={() => showBottles(row.title, bottles)} />;
}

/** @param {Bottle[]} bottles */
const firstAndRest = ([first, ...rest]) =>
  rest.length ? `${first.name} and ${rest.length} more` : first.name;

/** @param {{figures: CellarFigures}} props */
export function NextSteps({ figures: { toFinish, neverTasted, toReplace } }) {
  const steps = [
    { icon: GlassWaterIcon, title: 'Finish these', bottles: toFinish },
    { icon: NotebookPenIcon, title: 'Never tasted', bottles: neverTasted },
    { icon: StarIcon, title: 'Favorite nearly gone, no spare', bottles: toReplace },
  ].filter(({ bottles }) => bottles.length > 0);
  return steps.length ? (
    <Card title="What to do next" gap="xs">
      {steps.map((step) => (
        <Finding key={step.title} {...step} note={firstAndRest(step.bottles)} />
      ))}
    </Card>
  ) : null;
}

/** @param {{figures: CellarFigures, lowLevelPct: number}} props */
export function CellarHealth({ figures: { longOpen, low, empty }, lowLevelPct }) {
  const flags = [
    { icon: ClockIcon, title: 'Open for over two years', bottles: longOpen },
    { icon: DropletIcon, title: `Below ${lowLevelPct}%`, bottles: low },
    { icon: BottleWineIcon, title: 'Empty and still listed', bottles: empty },
  ];
  return (
    <Card title="Cellar health" gap="xs">
      {flags.map(({ icon, title, bottles }) => (
        <Finding
          key={title}
          icon={bottles.length ? icon : CircleCheckIcon}
          title={title}
          note={bottles.length ? plural(bottles.length, 'bottle') : 'None'}
          bottles={bottles}
        />
      ))}
    </Card>
  );
}
