import { formatDay } from '../../../redux/common/dates';
import { capitalize, joinFacts } from '../../../redux/common/text';
import { html } from '../../../redux/device/printing/html';
import { nameOf } from '../../../redux/features/planner/pour';
import { THEMES } from '../../../redux/features/planner/themes';
import { formatStrength } from '../../../redux/whisky/label';
import { SENSES } from '../../../redux/whisky/terms/descriptors';
import { header, page } from './page';

/** @import { ThemeId } from '../../../redux/whisky/flights' */
/** @import { StrengthUnit } from '../../../redux/whisky/label' */

/** @typedef {{name: string, date?: string | null, theme?: ThemeId | null}} MatFlight */
/**
 * @typedef {object} MatPour
 * @property {string} name
 * @property {string} [shownName]
 * @property {string | null} [region]
 * @property {string | null} [caskType]
 * @property {number | null} [abv]
 */

/** A ring takes the foot of a nosing glass, and the rings leave room for the bowls. */
export const MAT_STYLE = html`<style>
  .places {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
  }
  .place {
    width: 100%;
    height: 69.5mm;
    padding-top: 3.5mm;
    border-bottom: 0.3mm solid var(--line);
    break-inside: avoid;
  }
  .paired .place {
    width: calc(50% - 3mm);
  }
  .setting {
    display: flex;
    gap: 3mm;
  }
  .ring {
    flex: none;
    width: 50mm;
    height: 50mm;
    border: 0.5mm solid var(--accent);
    border-radius: 50%;
    color: var(--accent);
    font: 34pt/49mm var(--strong);
    text-align: center;
  }
  .lines {
    flex: 1;
  }
  .lines p {
    height: 8.3mm;
    padding-top: 3.5mm;
    border-bottom: 0.2mm solid var(--outline);
    font-size: 8pt;
  }
  .label {
    max-height: 12.6mm;
    margin-top: 1.4mm;
    overflow: hidden;
    line-height: 4.2mm;
  }
  .label h2 {
    font-size: 11.5pt;
  }
  .paired .label .long {
    font-size: 8.5pt;
  }
  .paired .label p {
    font-size: 8.5pt;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .guest {
    max-width: 60mm;
    font-size: 16pt;
    line-height: 1.15;
  }
  .guest.long {
    font-size: 8.5pt;
  }
</style>`;

const MOST_IN_ONE_COLUMN = 3;
const LONG_NAME = 44;
const LONG_GUEST = 36;

const NOTE_LINES = SENSES.map(
  (sense) =>
    html`<p class="small">${capitalize(sense)}</p>
      <p></p>`,
);

/**
 * A ring for each glass, with lines for notes beside it and its label in front.
 * @param {{mark: string | number, name?: string, facts?: string}[]} glasses
 */
export const places = (glasses) => html`
  <div class="places ${glasses.length > MOST_IN_ONE_COLUMN && 'paired'}">
    ${glasses.map(
      ({ mark, name, facts }) => html`
        <section class="place">
          <div class="setting">
            <div class="ring">${mark}</div>
            <div class="lines">${NOTE_LINES}</div>
          </div>
          ${
            name &&
            html`<div class="label">
              <h2 class="${name.length > LONG_NAME && 'long'}" dir="auto">${name}</h2>
              <p class="small">${facts}</p>
            </div>`
          }
        </section>
      `,
    )}
  </div>
`;

/**
 * @param {MatFlight} flight
 * @param {MatPour[]} pours In pour order.
 * @param {{unit?: StrengthUnit, guests?: (string | null)[]}} [options] With `guests`, a sheet for
 *   each, which bears the name if there is one.
 */
export function tastingMat({ name, date, theme }, pours, { unit = 'abv', guests = [null] } = {}) {
  const themeTitle = theme && THEMES[theme].title;
  const detail = joinFacts(date && formatDay(date), themeTitle !== name && themeTitle);
  const glasses = pours.map((pour, index) => ({
    mark: index + 1,
    name: nameOf(pour),
    facts: joinFacts(pour.abv ? formatStrength(pour.abv, unit) : null, pour.region, pour.caskType),
  }));
  const sheets = guests.map((guest) => {
    const aside =
      guest &&
      html`<p class="guest strong ${guest.length > LONG_GUEST && 'long'}" dir="auto">${guest}</p>`;
    return html`<div class="sheet">
      ${header({ heading: 'Tasting mat', title: name, detail, aside })}${places(glasses)}
    </div>`;
  });
  return page(`Tasting mat - ${name}`, MAT_STYLE, html`${sheets}`);
}
