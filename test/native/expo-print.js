// A stand-in for expo-print. It renders nothing: its "PDF" holds the HTML that it was given.
import { Paths, putFile } from './expo-file-system';

/** `jobs` has the options of each call. With a `failure`, the next call rejects with it. */
export const printer = { jobs: [], failure: null };

beforeEach(() => Object.assign(printer, { jobs: [], failure: null }));

export async function printToFileAsync(options) {
  const { failure } = printer;
  printer.failure = null;
  if (failure) throw failure;
  // Android's record takes whole numbers.
  for (const name of ['width', 'height', 'textZoom']) {
    if (!Number.isInteger(options[name] ?? 0)) throw new Error(`Cannot cast field '${name}'`);
  }
  const uri = `${Paths.cache.uri}Print/${printer.jobs.push(options)}.pdf`;
  putFile(uri, options.html ?? '');
  return { uri, numberOfPages: 1 };
}
