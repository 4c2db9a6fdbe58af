import { html } from '../../../redux/device/printing/html';
import { lettersOf } from '../../../redux/whisky/flights';
import { ageInWords } from '../../../redux/whisky/label';
import { joinFacts } from '../../shared/joinFacts';
import { MAT_STYLE, places } from './mat';
import { header, page } from './page';
import { SCORE_STYLE, scoreSheet } from './scoreSheet';

/** @import { Facts } from '../../../redux/records/round/facts' */

const TABLE_STYLE = html`<style>
  .next-sheet {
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

/**
 * The lettered mat and the score sheet. It takes only a count, so it can't give a bottle away.
 * @param {string} name
 * @param {number} glasses
 */
export function blindMat(name, glasses) {
  const letters = lettersOf(glasses);
  return page(
    `Blind mat - ${name}`,
    html`${MAT_STYLE}${TABLE_STYLE}${SCORE_STYLE}`,
    html`
      ${header({ heading: 'Blind tasting', title: name })}
      ${places(letters.map((mark) => ({ mark })))}
      <div class="next-sheet">
        ${header({ heading: 'Score sheet', title: name })}${scoreSheet(letters)}
      </div>
    `,
  );
}

/** @param {Facts} facts */
const describe = (facts) =>
  joinFacts(
    facts.region,
    facts.caskType,
    facts.abv ? `${facts.abv}% ABV` : null,
    ageInWords(facts),
  );

/**
 * @param {string} name
 * @param {Facts[]} pours In the order of their letters.
 */
export const blindKey = (name, pours) =>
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
                <h2 dir="auto">${pour.name}</h2>
                <p class="small">${describe(pour)}</p>
              </td>
            </tr>`,
        )}
      </table>
    `,
  );
