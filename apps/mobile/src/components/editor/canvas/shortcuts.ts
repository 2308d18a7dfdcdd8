import type { DesktopInput } from '@/lib/desktop-input';
import {
  copySelection,
  cutSelection,
  deleteSelection,
  duplicateSelection,
  editText,
  nudgeSelection,
  redo,
  restackSelection,
  select,
  selectAll,
  selectedElements,
  setTool,
  startText,
  undo,
} from '@/stores/editor';
import type { CanvasDisplay } from './canvas-display';

const NUDGE = { fine: 3, coarse: 30 };
const ARROWS = { arrowleft: [-1, 0], arrowright: [1, 0], arrowup: [0, -1], arrowdown: [0, 1] } as const;
const ZOOM_STEP = 1.5;

const nudges = Object.entries(ARROWS).flatMap(([key, [x, y]]) => [
  [key, () => nudgeSelection(x * NUDGE.fine, y * NUDGE.fine)] as const,
  [`shift+${key}`, () => nudgeSelection(x * NUDGE.coarse, y * NUDGE.coarse)] as const,
]);

export function shortcutsFor(display: CanvasDisplay): DesktopInput['shortcuts'] {
  const zoom = (factor: number) => () =>
    display.nudgeView({ x: display.desk.width / 2, y: display.desk.height / 2 }, { x: 0, y: 0 }, factor);
  return {
    ...Object.fromEntries(nudges),
    'mod+z': () => void undo(),
    'mod+shift+z': () => void redo(),
    'mod+y': () => void redo(),
    'mod+a': selectAll,
    'mod+c': copySelection,
    'mod+x': cutSelection,
    'mod+d': duplicateSelection,
    delete: deleteSelection,
    backspace: deleteSelection,
    ']': () => restackSelection('forward'),
    '[': () => restackSelection('backward'),
    enter: () => editText(selectedElements()[0]?.id ?? ''),
    escape() {
      select([]);
      setTool('select');
    },
    v: () => setTool('select'),
    t: startText,
    d: () => setTool('draw'),
    e: () => setTool('erase'),
    '=': zoom(ZOOM_STEP),
    '+': zoom(ZOOM_STEP),
    'shift++': zoom(ZOOM_STEP),
    '-': zoom(1 / ZOOM_STEP),
    '0': zoom(0),
  };
}
