import { listWords } from '../../../redux/common/text';
import { html } from '../../../redux/device/printing/html';
import { POINTS, QUESTIONS } from '../../../redux/records/round/questions';
import { CASK_FAMILIES } from '../../../redux/whisky/casks';
import { ABV_BANDS, AGE_BANDS } from '../../../redux/whisky/label';
import { inStrengthUnit, titleInUnit } from '../../../redux/whisky/strengthWords';

/** @import { StrengthUnit } from '../../../redux/whisky/label' */

export const SCORE_STYLE = html`<style>
  .scores td {
    height: 26mm;
    padding: 1mm 2mm;
    border-left: 0.2mm solid var(--outline);
  }
  .scores thead th {
    padding: 2mm;
    text-align: left;
  }
  .scores thead .glass {
    width: 12mm;
    padding-left: 0;
  }
  .scores .abv {
    width: 34mm;
  }
  .scores .age {
    width: 26mm;
  }
  .scores .bottle {
    width: 21%;
  }
  .scores .points {
    width: 16mm;
  }
  .band::before {
    content: '';
    display: inline-block;
    width: 2.6mm;
    height: 2.6mm;
    margin-right: 1.2mm;
    border: 0.2mm solid var(--outline);
    border-radius: 50%;
  }
  .band {
    white-space: nowrap;
  }
  .fill-in {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 6mm;
    padding: 7mm 0 2mm;
  }
  .fill-in .strong {
    flex: none;
  }
  .blank {
    display: inline-block;
    width: 17mm;
    border-bottom: 0.2mm solid var(--outline);
  }
  .blank.wide {
    width: 70mm;
  }
</style>`;

/** @param {StrengthUnit} unit */
function guessCells(unit) {
  /** @type {Record<string, string[] | undefined>} The guesses that are ticked, not written. */
  const bands = {
    abv: Object.values(ABV_BANDS).map((band) => inStrengthUnit(band, unit)),
    age: Object.values(AGE_BANDS),
  };
  return QUESTIONS.map(
    ({ id }) => html`<td>${bands[id]?.map((band) => html`<p class="band small">${band}</p>`)}</td>`,
  );
}

/**
 * @param {string[]} letters
 * @param {boolean} isForGuest The sheet bears a name. The app adds up its points, so it takes ratings.
 * @param {StrengthUnit} unit
 */
export const scoreSheet = (letters, isForGuest, unit) => html`
  <p class="fill-in">
    ${!isForGuest && html`<span>Taster <span class="blank wide"></span></span>`}
  </p>
  <table class="scores">
    <thead>
      <tr>
        <th class="glass">Glass</th>
        ${QUESTIONS.map(({ id, title }) => html`<th class="${id}">${titleInUnit(title, unit)}</th>`)}
        <th class="points">${isForGuest ? 'Rating' : 'Points'}</th>
      </tr>
    </thead>
    ${letters.map(
      (letter) =>
        html`<tr>
          <th class="letter">${letter}</th>
          ${guessCells(unit)}
          <td></td>
        </tr>`,
    )}
  </table>
  <p class="fill-in">
    <span class="small">
      Each right guess scores ${POINTS} points. A fact that the key lacks is not scored. For the
      cask, name one of ${listWords([...CASK_FAMILIES], 'or')}.
    </span>
    ${!isForGuest && html`<span class="strong">Total <span class="blank"></span></span>`}
  </p>
`;
