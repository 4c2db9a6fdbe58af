import { linkTo } from '../../src/redux/records/kinds/bottleLink.js';
import { aFlight, aRecord, aTasting, entriesOf } from '../../test/records.js';
import { stored, userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

const WHEEL = { Fruity: 2, Smoky: 5, Peaty: 4, Citrus: 3, Briny: 4 };

async function atABar(page, visit) {
  const { tap, tab, type } = userOf(page);
  await tab('Tastings');
  await visit('tastings-empty');
  await tap('Start tasting');
  await type('Search', 'Lagavulin 16');
  await visit('taste-a-dram');
  await tap('Taste ‘');
  await tab('Photo');
  await visit('step-photo');
  await tap('Save');
  await visit('rating-question');
}

async function aFullNote(page, visit) {
  const { find, tap, tab, type, see } = userOf(page);
  await tab('Tastings');
  await tap('Start tasting');
  await visit('choose-bottle');
  await type('Search bottles', 'ten');
  await tap('Ardbeg Ten');
  await tap('Pale gold', 'radio');
  await visit('step-color');
  await tap('Next');
  for (const term of ['iodine', 'green apple']) await tap(term, 'checkbox');
  await visit('step-nose');
  await type('Nose', 'iodine, green apple, pea');
  await visit('step-nose-typing');
  await tap('peat smoke', 'checkbox');
  await tab('Wheel');
  for (const [axis, value] of Object.entries(WHEEL)) await find('slider', axis).fill(String(value));
  await visit('step-wheel');
  await tap('Next');
  await visit('step-glass');
  await tap('Next');
  await tap('85 points');
  await type('Place', 'The Pot Still');
  await visit('step-rating');
  await tap('Cancel');
  await visit('leave-question');
  await stored(page, 'The Pot Still');
  await page.reload();
  await see('Finish your tasting?');
  await visit('draft-offer');
  await tap('Later');
  await tab('Tastings');
  await visit('tastings');
  await tap('Unfinished');
  await tap('Save');
  await see('Lower the level?');
  await visit('level-offer');
  await tap('Save level');

  await type('Search', 'smoke brine');
  await visit('tastings-search');
  await page.getByRole('button', { name: /21 Nov 2025/ }).click();
  await visit('tasting');
  await tap('Move to another bottle');
  await visit('tasting-move');
}

const withYears = ({ bottles }) => ({
  tastings: bottles.map((bottle, at) =>
    aTasting(bottle, { date: `${2022 + (at % 4)}-06-14`, rating: 70 + at, blind: at % 5 === 0 }),
  ),
});

async function lookingBack(page, visit) {
  const { tap, tab, type } = userOf(page);
  await tab('Tastings');
  await tap('Filter');
  await tap('Cask: ');
  await tap('Sherry');
  await type('Search', 'speyside');
  await visit('tastings-filters');
}

function withFlight({ bottles }) {
  const flight = aFlight(bottles.slice(0, 6));
  const links = { ...linkTo(bottles[0]), flightId: flight.id };
  return { flights: [flight], unfinishedNotes: [aRecord('unfinishedNotes', links)] };
}

async function inAFlight(page, visit) {
  const { tap, tab, type } = userOf(page);
  await tap('Continue');
  await tab('Rating');
  await tap('85 points');
  await tab('Glass 2');
  await tab('Palate');
  await visit('glasses');
  await tap('Save');

  await tab('More');
  await tap('Vocabulary');
  await tap('Add term');
  await type('Term', 'wet wool');
  await tap('Peaty', 'radio');
  await visit('term-form');
  await tap('Save');
  await visit('vocabulary');
}

export async function tour(walk) {
  await walk(entriesOf(), atABar);
  await walk(sampleJournal(), aFullNote);
  await walk(sampleJournal(withYears), lookingBack);
  await walk(sampleJournal(withFlight), inAFlight);
}
