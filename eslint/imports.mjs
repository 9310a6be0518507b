import { readdirSync } from 'node:fs';
import path from 'node:path';
import importPlugin from 'eslint-plugin-import';
import { root, testFiles, typeScriptFiles } from './files.mjs';

/** Each layer, and the layers that it may import. */
const layers = {
  'src/core': ['src/features', 'src/shared', 'contract'],
  'src/features': ['src/shared', 'contract'],
  'src/native': ['src/shared', 'contract'],
  'src/shared': ['contract'],
  backend: ['contract'],
  contract: [],
};

const layerZones = Object.entries(layers).map(([layer, allowed]) => ({
  target: layer,
  from: Object.keys(layers).filter((other) => other !== layer && !allowed.includes(other)),
  message: `${layer} may import ${allowed.join(', ') || 'no other layer'}.`,
}));

const features = readdirSync(path.join(root, 'src/features'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((folder) => `src/features/${folder.name}`);

const featureZones = features.map((feature) => ({
  target: ['src/core', ...features.filter((other) => other !== feature)],
  from: feature,
  except: ['./index.ts'],
  message: 'Reach a feature through its index.ts.',
}));

const toolingZone = {
  target: ['index.ts', 'src', 'backend', 'contract'],
  from: ['bench', 'dev', 'e2e'],
  message: 'The product must work without its development tooling.',
};

function forbid(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: root, zones }] };
}

export const importRules = [
  {
    files: typeScriptFiles,
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      ...forbid([...layerZones, ...featureZones, toolingZone]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
  },
  { files: testFiles, rules: forbid([...layerZones, ...featureZones]) },
];
