const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A layer may import only the layers listed after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'features',
  'flows',
  'components',
  'theme',
  'routes.ts',
  'store',
  'services',
  'planning',
  'reference',
  'model',
].map((layer) => `./src/${layer}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports go down the layer list in docs/architecture.md.',
}));

const featureZones = readdirSync(path.join(__dirname, '../src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other. Move shared code to flows or components.',
}));

const boundaryZones = [
  {
    target: ['./src', './api', './server', './index.ts'],
    from: ['./dev', './test', './scripts'],
    message: 'Production code must not import development code.',
  },
  { target: ['./dev', './scripts'], from: './test', message: 'Only tests import test code.' },
  { target: ['./src', './api'], from: './server', message: 'The app must not bundle the server.' },
];

exports.importZones = [...layerZones, ...featureZones, ...boundaryZones];
