// Jest has one thread, so a worklet that would throw on a phone's UI thread passes. This finds such worklets.
const { createElement } = require('react');

const HOOKS = [
  'useAnimatedStyle',
  'useDerivedValue',
  'useAnimatedReaction',
  'useAnimatedScrollHandler',
  'useFrameCallback',
];

const handed = new Set();
const note = (parts) =>
  parts.filter((part) => typeof part === 'function').forEach((part) => handed.add(part));

/** Stands in for react-native-reanimated, and notes the functions that its hooks are handed. */
function watchedReanimated() {
  const actual = jest.requireActual('react-native-reanimated');
  const hooks = HOOKS.map((hook) => [hook, (...parts) => (note(parts), actual[hook](...parts))]);
  return { __esModule: true, ...actual, ...Object.fromEntries(hooks) };
}

/** The same for react-native-gesture-handler and its gestures' callbacks. */
function watchedGestureHandler() {
  const actual = jest.requireActual('react-native-gesture-handler');
  function GestureDetector(props) {
    for (const { config, handlers } of props.gesture.toGestureArray()) {
      if (!config.runOnJS) note(Object.values(handlers));
    }
    return createElement(actual.GestureDetector, props);
  }
  return { __esModule: true, ...actual, GestureDetector };
}

/** A plain function may be captured only to be sent back to the JavaScript thread. */
const isOnlyScheduled = (name, code) =>
  code.split(new RegExp(`(?<![\\w.])${name}\\b`)).length - 2 ===
  code.split(`scheduleOnRN(${name}`).length - 1;

function unusableIn(value, path, seen) {
  if (Object(value) !== value || seen.has(value) || value._isReanimatedSharedValue) return [];
  seen.add(value);
  if (typeof value !== 'function') {
    if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) return [path];
    return Object.entries(value).flatMap(([key, part]) => unusableIn(part, `${path}.${key}`, seen));
  }
  if (!value.__workletHash) return [path];
  const { code, location } = value.__initData;
  // The libraries' own worklets are built differently for Jest.
  if (location.includes('node_modules')) return [];
  return Object.entries(value.__closure).flatMap(([name, part]) => {
    const isAnimatedRef = typeof part === 'function' && 'observe' in part;
    if (name === 'scheduleOnRN' || name === 'scrollTo' || isAnimatedRef) return [];
    if (typeof part === 'function' && !part.__workletHash && isOnlyScheduled(name, code)) return [];
    return unusableIn(part, `${path}.${name}`, seen);
  });
}

/** What the UI thread could not use in these functions, or in all noted so far, however deeply it is captured. */
function workletFaults(worklets = handed) {
  const seen = new Set();
  return [...worklets].flatMap((worklet) => unusableIn(worklet, worklet.name, seen));
}

module.exports = { watchedReanimated, watchedGestureHandler, workletFaults, handed };
