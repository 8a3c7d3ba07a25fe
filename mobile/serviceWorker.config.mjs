import { generateSW } from 'workbox-build';

const { count, warnings } = await generateSW({
  globDirectory: 'dist/web',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,wasm}'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  // Exported fonts and images sit under assets/node_modules, which Workbox skips by default.
  globIgnores: [],
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/(app\b|$)/],
  swDest: 'dist/web/service-worker.js',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker caches ${count} files.`);
