import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist',
  // Metro puts packages' assets under `.pnpm`, which a plain `**` passes over.
  globPatterns: ['*.{html,wasm,ico}', '_expo/**/*.js', 'assets/**/*.*', 'assets/**/.pnpm/**/*.*'],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 12_000_000,
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//, /^\/admin/],
  clientsClaim: true,
  skipWaiting: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
