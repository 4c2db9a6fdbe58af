import { useState } from 'react';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Card, Columns, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { PEAT_NAMES } from '../../redux/bottles/kind';
import { formatDay } from '../../redux/common/dates';
import { capitalize, plural } from '../../redux/common/text';
import { formatVolume } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import { selectUnit } from '../../redux/settings/slice';
import { joinFacts } from '../shared/joinFacts';
import { BottleLevel } from './BottleLevel';
import { LevelDialog } from './LevelDialog';

/**
 * A bottle's level, with the control that sets it, and all its other fields.
 * @param {{bottle: import('../../redux/bottles/kind').Bottle}} props
 */
export function BottleSummary({ bottle }) {
  const unit = useAppSelector(selectUnit);
  const [adjusting, setAdjusting] = useState(false);
  const { volumeMl, levelPct, ageYears, peatLevel, openedAt } = bottle;
  const left = formatVolume(Math.round((volumeMl * levelPct) / 100), unit);

  return (
    <>
      <Columns>
        <Stack gap="lg">
          <Card>
            <BottleLevel bottle={bottle} large />
            {bottle.status !== 'sealed' && (levelPct > 0 || openedAt) ? (
              <Text variant="small" tone="muted">
                {joinFacts(
                  levelPct > 0 && `About ${left} left`,
                  openedAt && `Opened ${formatDay(openedAt)}`,
                )}
              </Text>
            ) : null}
            <Button label="Adjust level" kind="secondary" onPress={() => setAdjusting(true)} />
          </Card>
          {bottle.notes ? (
            <Card title="Notes">
              <Text selectable>{bottle.notes}</Text>
            </Card>
          ) : null}
        </Stack>
        <Card>
          <Facts
            facts={{
              ABV: `${bottle.abv}%`,
              Age: ageYears === null ? 'NAS' : plural(ageYears, 'year'),
              Spirit: capitalize(bottle.spiritType),
              Volume: formatVolume(volumeMl, unit),
              Region: bottle.region,
              Peat: peatLevel !== null && `${peatLevel}, ${PEAT_NAMES[peatLevel]}`,
              Cask: bottle.caskType,
            }}
          />
        </Card>
      </Columns>
      {adjusting && (
        <LevelDialog
          title="How much is left?"
          bottleId={bottle.id}
          preset={levelPct}
          onClose={() => setAdjusting(false)}
        />
      )}
    </>
  );
}
