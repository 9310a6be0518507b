// Bundles the server, with the contract, into dist/. That folder and the production dependencies
// are all that a host needs to run it.
import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'src/main.ts',
    'src/cli.ts',
    'src/relay/child.ts',
    'src/modules/attachments/cleaning/videoWorker.ts',
  ],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});
await build({
  entryPoints: ['browser/share/main.ts'],
  outfile: 'dist/pages/static/share.js',
  bundle: true,
  minify: true,
  target: 'es2020',
});
for (const folder of ['db/migrations', 'pages/templates', 'pages/static']) {
  await cp(`src/${folder}`, `dist/${folder}`, { recursive: true });
}
