import { plural } from '../../../redux/common/text';
import { html } from '../../../redux/pdf/html';
import { joinFacts } from '../../shared/joinFacts';
import { MAT_STYLE, places } from './mat';
import { header, page } from './page';

/** @typedef {import('./mat').MatPour & {ageYears?: number | null}} KeyPour */

const LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];
const GUESSES = ['Region', 'Cask', 'ABV', 'Age', 'Bottle'];
const POINTS = 2;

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
  .scores td {
    height: 26mm;
    border-left: 0.2mm solid var(--outline);
  }
  .scores thead th {
    padding: 2mm;
    text-align: left;
  }
  .scores thead th:nth-child(1) {
    padding-left: 0;
    width: 14mm;
  }
  .scores thead th:nth-child(4),
  .scores thead th:nth-child(5),
  .scores thead th:nth-child(7) {
    width: 17mm;
  }
  .scores thead th:nth-child(6) {
    width: 27%;
  }
  .fill-in {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    padding: 9mm 0 3mm;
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

/** @param {string[]} letters */
const scoreSheet = (letters) => html`
  <p class="fill-in">
    <span>Taster <span class="blank wide"></span></span>
  </p>
  <table class="scores">
    <thead>
      <tr>
        ${['Glass', ...GUESSES, 'Points'].map((title) => html`<th>${title}</th>`)}
      </tr>
    </thead>
    ${letters.map(
      (letter) =>
        html`<tr>
          <th class="letter">${letter}</th>
          ${GUESSES.map(() => html`<td></td>`)}
          <td></td>
        </tr>`,
    )}
  </table>
  <p class="fill-in">
    <span class="small">
      Each right guess scores ${POINTS} points. A fact that the key lacks is not scored.
    </span>
    <span class="strong">Total <span class="blank"></span></span>
  </p>
`;

/**
 * The lettered mat and the score sheet. It takes only a count, so it can't give a bottle away.
 * @param {string} name
 * @param {number} glasses
 */
export function blindMat(name, glasses) {
  const letters = LETTERS.slice(0, glasses);
  return page(
    `Blind mat - ${name}`,
    html`${MAT_STYLE}${TABLE_STYLE}`,
    html`
      ${header({ kind: 'Blind tasting', title: name })} ${places(letters.map((mark) => ({ mark })))}
      <div class="next-sheet">
        ${header({ kind: 'Score sheet', title: name })}${scoreSheet(letters)}
      </div>
    `,
  );
}

/** @param {KeyPour} pour */
const factsOf = ({ region, caskType, abv, ageYears }) =>
  joinFacts(
    region,
    caskType,
    abv ? `${abv}% ABV` : null,
    ageYears === null ? 'NAS' : ageYears !== undefined && plural(ageYears, 'year'),
  );

/**
 * @param {string} name
 * @param {KeyPour[]} pours In the order of their letters.
 */
export const blindKey = (name, pours) =>
  page(
    `Blind key - ${name}`,
    TABLE_STYLE,
    html`
      ${header({ kind: 'The key', title: name, detail: 'Keep it from the tasters' })}
      <table class="key">
        ${pours.map(
          (pour, index) =>
            html`<tr>
              <th class="letter">${LETTERS[index]}</th>
              <td>
                <h2 dir="auto">${pour.name}</h2>
                <p class="small">${factsOf(pour)}</p>
              </td>
            </tr>`,
        )}
      </table>
    `,
  );
