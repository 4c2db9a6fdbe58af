import { useState } from 'react';
import { CheckRow } from '../../../components/forms/CheckRow';
import { Dialog } from '../../../components/overlays/Dialog';
import { lineProblem } from '../../../redux/common/input/fields';
import { plural } from '../../../redux/common/text';
import { filledByHand } from '../../../redux/features/cellar/missingDetails';
import { abvText, readAbv } from '../../../redux/whisky/fields';
import { strengthNoun } from '../../../redux/whisky/strengthWords';
import { PeatChoice } from '../../shared/bottles/PeatChoice';
import { StrengthField } from '../../shared/bottles/StrengthField';
import { SuggestField } from '../../shared/bottles/SuggestField';
import { useStrengthUnit } from '../../shared/useStrength';

/** @import { Gap } from '../../../redux/features/cellar/missingDetails' */

/**
 * Sets by hand what a bottle lacks, and if asked, what the others of its distillery lack too.
 * @param {{gap: Gap, gaps: Gap[], onSave: (gaps: Gap[]) => void, onClose: () => void}} props
 */
export function DetailsDialog({ gap, gaps, onSave, onClose }) {
  const { bottle, distillery, lacks, suggestion } = gap;
  const unit = useStrengthUnit();
  const [strength, setStrength] = useState(abvText(suggestion?.abv, unit));
  const [region, setRegion] = useState(suggestion?.region ?? '');
  const [peatLevel, setPeatLevel] = useState(suggestion?.peatLevel ?? null);
  const [forAll, setForAll] = useState(false);
  const [refused, setRefused] = useState(false);
  const abv = readAbv(strength, unit);
  const regionError = lineProblem(region, 'Region');
  const siblings = gaps.filter(
    (other) =>
      other.id !== gap.id &&
      distillery &&
      other.distillery === distillery &&
      ((lacks.region && other.lacks.region) || (lacks.peatLevel && other.lacks.peatLevel)),
  );

  function allowed() {
    setRefused(true);
    return !abv.error && !regionError;
  }

  function save() {
    const details = { abv: abv.value ?? null, region: region.trim() || null, peatLevel };
    const filled = filledByHand(gap, forAll ? siblings : [], details);
    if (filled.length > 0) onSave(filled);
  }

  return (
    <Dialog
      title={bottle.name}
      actions={[{ label: 'Save', allowed, onPress: save }]}
      onClose={onClose}
    >
      {lacks.abv && (
        <StrengthField
          value={strength}
          onChangeText={setStrength}
          error={refused ? abv.error : undefined}
        />
      )}
      {lacks.region && (
        <SuggestField
          label="Region"
          source="region"
          bottle={bottle}
          autoCapitalize="words"
          value={region}
          onChangeText={setRegion}
          error={regionError}
        />
      )}
      {lacks.peatLevel && <PeatChoice value={peatLevel} onChange={setPeatLevel} />}
      {siblings.length > 0 && (
        <CheckRow
          label={`Also for ${plural(siblings.length, 'other bottle')} of ${distillery}${lacks.abv ? `, except the ${strengthNoun(unit)}` : ''}`}
          checked={forAll}
          onToggle={() => setForAll(!forAll)}
        />
      )}
    </Dialog>
  );
}
