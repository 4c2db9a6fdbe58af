import { joinFacts, shortened } from '../../../redux/common/text';
import { html } from '../../../redux/device/printing/html';
import { lettersOf } from '../../../redux/whisky/flights';
import { ageInWords, formatStrength } from '../../../redux/whisky/label';
import { MAT_STYLE, places } from './mat';
import { header, page } from './page';
import { SCORE_STYLE, scoreSheet } from './scoreSheet';

/** @import { Facts } from '../../../redux/records/round/facts' */
/** @import { StrengthUnit } from '../../../redux/whisky/label' */

const TABLE_STYLE = html`<style>
  .sheet + .sheet {
    break-before: page;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    border-bottom: 0.2mm solid var(--outline);
    break-inside: avoid;
  }
  td {
    padding: 3mm 2mm;
  }
  .letter {
    width: 14mm;
    color: var(--accent);
    font-size: 24pt;
    text-align: left;
  }
  .key h2 {
    font-size: 14pt;
    line-height: 1.25;
  }
</style>`;

/** What the top of a guest's sheets has room for, of the round's name. */
const LONGEST_DETAIL = 60;

/**
 * The lettered mat and the score sheet, for anyone or for each of the guests. It takes only a count,
 * so it can't give a bottle away.
 * @param {string} name
 * @param {number} glasses
 * @param {{unit?: StrengthUnit, guests?: (string | null)[]}} [options]
 */
export function blindMat(name, glasses, { unit = 'abv', guests = [null] } = {}) {
  const letters = lettersOf(glasses);
  const sheets = guests.map((guest) => {
    const top = guest ? { title: guest, detail: shortened(name, LONGEST_DETAIL) } : { title: name };
    return html`
      <div class="sheet">
        ${header({ heading: 'Blind tasting', ...top })}${places(letters.map((mark) => ({ mark })))}
      </div>
      <div class="sheet">
        ${header({ heading: 'Score sheet', ...top })}${scoreSheet(letters, guest !== null, unit)}
      </div>
    `;
  });
  return page(
    `Blind mat - ${name}`,
    html`${MAT_STYLE}${TABLE_STYLE}${SCORE_STYLE}`,
    html`${sheets}`,
  );
}

/** @type {(facts: Facts, unit?: StrengthUnit) => string} */
function describe(facts, unit = 'abv') {
  const { region, caskType, abv } = facts;
  return joinFacts(region, caskType, abv !== null && formatStrength(abv, unit), ageInWords(facts));
}

/**
 * @param {string} name
 * @param {(Facts & {title?: string, hints?: string[]})[]} pours In the order of their letters.
 * @param {StrengthUnit} [unit]
 */
export const blindKey = (name, pours, unit) =>
  page(
    `Blind key - ${name}`,
    TABLE_STYLE,
    html`
      ${header({ heading: 'The key', title: name, detail: 'Keep it from the tasters' })}
      <table class="key">
        ${pours.map(
          (pour, index) =>
            html`<tr>
              <th class="letter">${lettersOf(pours.length)[index]}</th>
              <td>
                <h2 dir="auto">${pour.title ?? pour.name}</h2>
                <p class="small">${describe(pour, unit)}</p>
                <p class="small">${joinFacts(...(pour.hints ?? []))}</p>
              </td>
            </tr>`,
        )}
      </table>
    `,
  );
