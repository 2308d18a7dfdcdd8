/** What a browser may load and run for a reply, by directive. */
export type ContentPolicy = Record<string, string[]>;

const [SELF, NONE] = ["'self'", "'none'"];

/** Data and pictures are never a page: opened as one, they load and run nothing. */
export const DATA_POLICY: ContentPolicy = { 'default-src': [NONE], 'frame-ancestors': [SELF] };

export const ADMIN_POLICY: ContentPolicy = {
  'default-src': [SELF],
  'object-src': [NONE],
  'base-uri': [NONE],
  'form-action': [SELF],
  'frame-ancestors': [SELF],
};

export const appPolicy = (reportOrigins: string[]): ContentPolicy => ({
  ...ADMIN_POLICY,
  // Skia is WebAssembly.
  'script-src': [SELF, "'wasm-unsafe-eval'"],
  // React Native for Web writes its style sheets as it runs.
  'style-src': [SELF, "'unsafe-inline'"],
  // The user's pictures, and Skia once it is fetched, are read from the browser's own memory.
  'img-src': [SELF, 'blob:', 'data:'],
  'connect-src': [SELF, 'blob:', 'data:', ...reportOrigins],
});
