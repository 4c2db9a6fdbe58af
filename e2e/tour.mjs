import { aTasting, entriesOf, realCellar } from '../test/records.js';
import { stored, userOf } from './browser.mjs';

function sampleJournal() {
  const bottles = realCellar();
  for (const at of [0, 11, 19]) bottles[at].favorite = true;
  bottles[0].notes = 'Bought at the distillery. Better after a month open.';
  const tastings = [
    aTasting(bottles[0], {
      date: '2025-11-21',
      color: 'Pale straw',
      nose: 'peat smoke, lemon zest, seaweed, tar',
      palate: 'oily, brine, black pepper. Sweeter than the nose lets on.',
      finish: 'long, ash, sea salt',
      wheel: [1, 0, 2, 2, 1, 5, 5, 0, 2, 3, 4, 4],
      glassware: 'glencairn',
      waterMl: 0.15,
      rating: 89,
    }),
    aTasting(bottles[0], { date: '2025-08-02', rating: 86 }),
    aTasting(bottles[19], { date: '2025-10-30', nose: 'raisin, fruitcake, clove', rating: 91 }),
    aTasting({ id: null, name: 'Clynelish 14' }, { nose: 'beeswax, orange peel', rating: 87 }),
  ];
  return entriesOf({ bottles, tastings });
}

async function emptyJournal(page, visit) {
  const { tap, tab, type, see } = userOf(page);
  await see('legal drinking age');
  await visit('age-gate');
  await tap('No');
  await visit('age-declined');
  await page.reload();
  await tap('Yes');
  await visit('cellar-empty');
  await tab('Tastings');
  await visit('tastings-empty');
  await tab('Flights');
  await visit('sample-plan');
  await tap('Add your first bottle');
  await visit('bottle-form');
  await type('ABV', '92');
  await type('Volume', '1,000');
  await tap('Save');
  await see('US proof');
  await visit('bottle-form-errors');
  await tap('Cancel');
  await visit('discard');
  await tap('Discard');
}

async function cellarAndTastings(page, visit) {
  const { find, tap, tab, type, see } = userOf(page);
  await see('30 bottles');
  await visit('cellar');
  await tap('Region');
  await visit('region-filter');
  await tap('Islay');
  await type('Search', 'no such thing');
  await visit('cellar-no-match');
  await type('Search', 'ten');
  await tap('Ardbeg Ten');
  await visit('bottle');
  await tap('Delete bottle');
  await visit('delete-bottle');
  await tap('Cancel');

  await tap('Start tasting');
  await tap('Pale gold', 'radio');
  await visit('step-color');
  await tap('Next');
  for (const term of ['iodine', 'green apple']) await tap(term, 'checkbox');
  await visit('step-nose');
  await tab('Wheel');
  for (const [axis, value] of Object.entries({
    Fruity: 2,
    Smoky: 5,
    Peaty: 4,
    Citrus: 3,
    Briny: 4,
  })) {
    await find('slider', axis).fill(String(value));
  }
  await visit('step-wheel');
  await tap('Next');
  await visit('step-glass');
  await tap('Next');
  await tap('85 points');
  await visit('step-rating');
  await stored(page, '"rating":"85"');
  await page.reload();
  await see('Finish your tasting?');
  await visit('draft-offer');
  await tap('Continue');
  await tap('Save');
  await see('Lower the level?');
  await visit('level-offer');
  await tap('Save level');

  await tab('Tastings');
  await visit('tastings');
  await page.getByRole('button', { name: /21 Nov 2025/ }).click();
  await visit('tasting');
  await tap('Back');
  await tap('Start tasting');
  await visit('choose-bottle');
  await tap('Cancel');
}

async function flightsAndMore(page, visit) {
  const { tap, tab, type } = userOf(page);
  await tab('Flights');
  await visit('flights');
  await tap('Cask Contrast');
  await visit('plan');
  await tap('Swap');
  await visit('swap');
  await tap('Cancel');
  await tap('Theme');
  await tap('Open Bottle Rescue');
  await tap('Save plan');
  await visit('name-plan');
  await type('Name', 'Friday with the neighbors');
  await tap('Save');
  await visit('plan-saved');
  await tap('Set out', 'checkbox');
  await visit('plan-checklist');
  await tap('Back');
  await visit('flights-saved');
  await tap('Friday');
  await tap('Mark done');
  await visit('plan-done');

  await tab('More');
  await visit('more');
  await tap('Dilution');
  await type('Current', '60');
  await type('Target', '45');
  await visit('dilution');
}

/** Goes through every screen as a new user would, and calls `visit(page, name)` on each. */
export async function tour(browser, options, visit) {
  const problems = [];
  async function walk(entries, ...parts) {
    const session = await browser.open({ entries, ...options });
    for (const part of parts) await part(session.page, (name) => visit(session.page, name));
    problems.push(...session.problems);
    await session.context.close();
  }
  const showing = (text, name) => async (page, look) => {
    await userOf(page).see(text);
    await look(name);
  };

  await walk(undefined, emptyJournal);
  await walk(sampleJournal(), cellarAndTastings, flightsAndMore);
  await walk(
    { ...sampleJournal(), 'bottle:torn': '{' },
    showing('could not be read', 'unreadable'),
  );
  await walk({ format: '99' }, showing('Update the app', 'newer-format'));
  return problems;
}
