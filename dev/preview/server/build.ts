// Writes the preview's bundle and stylesheet, in production mode, to the folder that it is given.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';
import { compileStylesheet, ENTRY_POINT, METRO_CONFIG } from './files';

async function build(folder = '.'): Promise<void> {
  await runBuild(await loadConfig({ config: METRO_CONFIG }), {
    entry: `${ENTRY_POINT}.tsx`,
    platform: 'web',
    dev: false,
    // A failed journey's stack then names real functions.
    minify: false,
    out: path.join(folder, 'app.js'),
  });
  await writeFile(path.join(folder, 'app.css'), await compileStylesheet());
}

void build(process.argv[2]);
