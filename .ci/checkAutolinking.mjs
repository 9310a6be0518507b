// A library that autolinking misses still bundles, and fails only when a phone first calls it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { nativeLibraries } from '../eslint/nativeLibraries.mjs';

const iosOnly = ['react-native-callkeep'];

const expected = {
  android: nativeLibraries.filter((name) => !iosOnly.includes(name)),
  ios: nativeLibraries,
};

const config = JSON.parse(execFileSync('npx', ['react-native', 'config'], { encoding: 'utf8' }));

for (const [platform, libraries] of Object.entries(expected)) {
  assert.ok(config.project[platform], `React Native finds no ${platform} project.`);
  const linked = Object.values(config.dependencies)
    .filter((library) => library.platforms[platform])
    .map((library) => library.name);
  assert.deepEqual(linked.toSorted(), libraries.toSorted());
  console.log(`${platform}: ${linked.length} native libraries are linked`);
}
