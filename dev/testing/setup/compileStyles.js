const fs = require('node:fs/promises');
const path = require('node:path');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwind = require('tailwindcss');

/** Turns the app's classes into a phone's styles once a run, as Metro does for a bundle. */
module.exports = async function compileStyles({ rootDir }) {
  process.env.NATIVEWIND_OS = 'ios';
  const from = path.join(rootDir, 'global.css');
  const { css } = await postcss(tailwind()).process(await fs.readFile(from), { from });
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16, grouping: ['^group(/.*)?'] });

  // Renamed into place, so that another run never reads half a file.
  const file = path.join(rootDir, '.cache', 'jest', 'styles.json');
  const draft = `${file}.${process.pid}`;
  await fs.mkdir(path.dirname(file), { recursive: true });
  await fs.writeFile(draft, JSON.stringify(styles));
  await fs.rename(draft, file);
  process.env.COMPILED_STYLES = file;
};
