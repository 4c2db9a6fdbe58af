import { readdirSync } from 'node:fs';

/** One for each file in tours/. `TOUR=cellar` picks one. */
const NAMES =
  process.env.TOUR?.split(',') ?? readdirSync('e2e/tours').map((file) => file.replace('.mjs', ''));

/** Goes through every screen as a user would, and calls `visit(page, name)` on each. */
export async function tour(browser, options, visit) {
  const problems = [];
  async function walk(entries, steps, device) {
    const session = await browser.open({ entries, ...device, ...options });
    await steps(session.page, (name, page = session.page) => visit(page, name));
    problems.push(...session.problems);
    await session.context.close();
  }
  for (const name of NAMES) await (await import(`./tours/${name}.mjs`)).tour(walk);
  return problems;
}
