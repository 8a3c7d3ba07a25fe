import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['main.ts', 'commands/*.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The core workspace is TypeScript source, so it is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@pawmanac/')),
});
