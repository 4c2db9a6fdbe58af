// The order of the layers in every folder that has subfolders, lowest first. A layer may import
// only from those before it, so folders never form a circle. `*` stands for the folder's own files.
const { readdirSync } = require('node:fs');

const LAYERS = {
  src: 'components redux screens navigation',
  'src/components': '* overlays frames forms charts',
  'src/redux': 'common whisky records device features flights import *',
  'src/redux/common': '* input',
  'src/redux/whisky': 'distilleries terms reference *',
  'src/redux/records': 'base round kinds journal selectors',
  'src/redux/device': 'storage files photos printing install',
  'src/redux/device/storage': 'migrations *',
  'src/redux/features':
    'cellar money vocabulary wishes pairings planner flights tastings blind club lookup dashboard share export recentlyDeleted backup import',
  'src/redux/features/import': 'values columns file rows sheet own *',
  'src/screens':
    'shared pdf share lookup wishes pairings reference vocabulary import backup install tastings cellar flights dashboard more launch',
  'src/screens/shared': '* photos bottles tastings',
  'src/screens/pdf': 'documents *',
  'src/screens/tastings': 'parts steps form list *',
  'src/screens/cellar': 'form bottle details list *',
  'src/screens/flights': 'parts picker compare blind club plan list *',
  'src/screens/flights/blind': 'setUp table round guess key list *',
};

/** A zone of `import/no-restricted-paths` for each layer under `folder`. An unlisted folder throws. */
function zonesIn(folder) {
  const subfolders = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
  const layers = LAYERS[folder]?.split(' ') ?? [];
  const unlisted = subfolders.find((name) => !layers.includes(name));
  if (unlisted) throw new Error(`Give ${folder}/${unlisted} a place in layers.config.js.`);

  const globs = layers.map((name) => `${folder}/${name === '*' ? '*.js' : `${name}/**`}`);
  return [
    ...globs.slice(0, -1).map((target, at) => ({
      target,
      from: globs.slice(at + 1),
      message: 'That is a higher layer. See layers.config.js.',
    })),
    ...subfolders.flatMap((name) => zonesIn(`${folder}/${name}`)),
  ];
}

module.exports = [
  ...zonesIn('src'),
  { target: 'src/redux/**', from: 'src/components/**', message: 'Rules know nothing of the UI.' },
];
