// Adds the service worker to a web build.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';

export async function addServiceWorker(folder) {
  // With these, a file that is cut short or from another version fails the whole update.
  const withChecksum = (entry) => {
    const hash = createHash('sha256').update(readFileSync(`${folder}/${entry.url}`));
    return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
  };
  const { warnings } = await generateSW({
    swDest: `${folder}/service-worker.js`,
    globDirectory: folder,
    globPatterns: ['*.{html,svg,png,webmanifest}', '_expo/**/*.js', 'fonts/*.ttf'],
    maximumFileSizeToCacheInBytes: 20e6,
    manifestTransforms: [(entries) => ({ manifest: entries.map(withChecksum) })],
    ignoreURLParametersMatching: [/.*/],
    // The first visit must go on working when the server goes.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await addServiceWorker('dist');
