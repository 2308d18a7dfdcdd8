import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist',
  // Metro puts packages' assets under `.pnpm`, which a plain `**` passes over.
  globPatterns: ['*.{html,wasm,ico}', '_expo/**/*.js', 'assets/**/*.*', 'assets/**/.pnpm/**/*.*'],
  // The fallback fonts are large, so each is kept only once a text has needed it.
  globIgnores: ['assets/**/.pnpm/**/Noto*.ttf'],
  runtimeCaching: [{ urlPattern: /\/Noto[^/]+\.ttf$/, handler: 'CacheFirst' }],
  maximumFileSizeToCacheInBytes: 12_000_000,
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//, /^\/admin/],
  clientsClaim: true,
  skipWaiting: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
