import { useState } from 'react';
import { CheckRow } from '../../../components/forms/CheckRow';
import { Dialog } from '../../../components/overlays/Dialog';
import { lineProblem } from '../../../redux/common/input/fields';
import { plural } from '../../../redux/common/text';
import { PeatChoice } from '../../shared/bottles/PeatChoice';
import { SuggestField } from '../../shared/bottles/SuggestField';

/** @import { Gap } from '../../../redux/features/cellar/missingDetails' */
/** @import { Details } from '../../../redux/records/kinds/bottles' */

/**
 * Sets by hand what a bottle lacks, and if asked, what the others of its distillery lack too.
 * @param {{gap: Gap, gaps: Gap[], onSave: (gaps: Gap[], details: Details) => void,
 *   onClose: () => void}} props
 */
export function DetailsDialog({ gap, gaps, onSave, onClose }) {
  const { bottle, distillery, suggestion } = gap;
  const [region, setRegion] = useState(suggestion?.region ?? '');
  const [peatLevel, setPeatLevel] = useState(suggestion?.peatLevel ?? null);
  const [forAll, setForAll] = useState(false);
  const siblings = distillery ? gaps.filter((other) => other.distillery === distillery) : [];
  const error = lineProblem(region, 'Region');

  function save() {
    const details = { region: region.trim() || null, peatLevel };
    const gaining = (forAll ? siblings : [gap]).filter(
      (one) =>
        (details.region !== null && one.bottle.region === null) ||
        (peatLevel !== null && one.bottle.peatLevel === null),
    );
    if (gaining.length) onSave(gaining, details);
  }

  return (
    <Dialog
      title={bottle.name}
      actions={[{ label: 'Save', allowed: () => !error, onPress: save }]}
      onClose={onClose}
    >
      {bottle.region === null && (
        <SuggestField
          label="Region"
          source="region"
          autoCapitalize="words"
          value={region}
          onChangeText={setRegion}
          error={error}
        />
      )}
      {bottle.peatLevel === null && <PeatChoice value={peatLevel} onChange={setPeatLevel} />}
      {siblings.length > 1 && (
        <CheckRow
          label={`Also for ${plural(siblings.length - 1, 'other bottle')} of ${distillery}`}
          checked={forAll}
          onToggle={() => setForAll(!forAll)}
        />
      )}
    </Dialog>
  );
}
