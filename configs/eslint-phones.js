import globals from 'globals';

const UI_THREAD_HOOKS = /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)$/;

const isWorklet = ({ body, parent }) =>
  body.body?.[0]?.directive === 'worklet' || UI_THREAD_HOOKS.test(parent.callee?.name ?? '');

/** A worklet copies what it uses at the moment that it is made. A browser runs it as a plain closure, and forgives this. */
const capturesInTime = {
  meta: { messages: { late: 'A worklet would capture “{{name}}” before it is defined. Move it up.' } },
  create: (context) => ({
    ':function'(node) {
      if (!isWorklet(node)) return;
      const scope = context.sourceCode.getScope(node);
      for (const { identifier, resolved, isValueReference } of scope.through) {
        const definition = resolved?.defs[0]?.name;
        const isBeside = resolved?.scope.variableScope === scope.upper.variableScope;
        if (isValueReference && isBeside && definition?.range[0] > node.range[1]) {
          context.report({ node: identifier, messageId: 'late', data: identifier });
        }
      }
    },
  }),
};

/** The web's globals that Hermes, React Native or Expo supply. */
const ON_PHONES =
  `AbortController AbortSignal Blob FormData TextDecoder TextEncoder URL URLSearchParams console fetch
  performance queueMicrotask structuredClone setTimeout clearTimeout setInterval clearInterval requestAnimationFrame
  cancelAnimationFrame requestIdleCallback cancelIdleCallback`.split(/\s+/);

const NEWER_METHODS =
  `toSorted toReversed toSpliced groupBy fromAsync withResolvers isSubsetOf isSupersetOf isDisjointFrom
  symmetricDifference throwIfAborted`.split(/\s+/);

const MISSING_INTL = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const message = 'Phones may lack it. What only a browser runs belongs in a .web file.';

/** For the code that a phone runs, which the compiler checks against a browser's library. */
export const phoneRules = {
  files: ['apps/mobile/{app,src}/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
  ignores: [
    '**/*.{web,test}.*',
    '**/testing/**',
    'packages/canvas/src/node.ts',
    'packages/catalogue/src/art/**',
  ],
  plugins: { worklets: { rules: { 'captures-in-time': capturesInTime } } },
  rules: {
    'worklets/captures-in-time': 'error',
    'no-restricted-globals': [
      'error',
      ...[...Object.keys(globals.browser), 'Buffer']
        .filter((name) => !ON_PHONES.includes(name))
        .map((name) => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      ...NEWER_METHODS.map((property) => ({ property, message })),
      ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message })),
    ],
  },
};
