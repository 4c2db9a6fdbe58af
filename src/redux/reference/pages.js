import { FAMILY_PAGES } from './families.js';
import { TOPIC_PAGES } from './topics.js';

/**
 * @typedef {object} Section
 * @property {string} title
 * @property {string} [text]
 * @property {Record<string, string>} [terms] Words, and what each means.
 * @property {Record<string, number[]>} [litres] Casks, and the size or range of sizes of each.
 */

/**
 * @typedef {object} Page
 * @property {string} id A cask family's name, or a topic's own.
 * @property {string} title
 * @property {string} summary For a family, what it tends to taste of.
 * @property {string} intro
 * @property {Section[]} sections
 * @property {string[]} related The ids of pages on related matters.
 */

/** @type {Record<string, Page>} By id. */
export const PAGES = Object.fromEntries(
  [...FAMILY_PAGES, ...TOPIC_PAGES].map((page) => [page.id, page]),
);
