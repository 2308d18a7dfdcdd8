import type { IconName } from '@/components/ui';
import {
  deleteSelection,
  nudgeSelection,
  restackSelection,
  rotateSelection,
  scaleSelection,
} from '@/stores/editor';

interface LayerMove {
  label: string;
  icon: IconName;
  isMirrored?: boolean;
  act: (ids?: readonly string[]) => void;
}

const STEP = 20;
const GROWTH = 1.1;
const TURN = 15;

/** All that fingers do on the canvas, as buttons and as a screen reader's actions. */
export const LAYER_MOVES: readonly LayerMove[] = [
  { label: 'Move left', icon: 'arrow-back', act: (ids) => nudgeSelection(-STEP, 0, ids) },
  { label: 'Move up', icon: 'arrow-up', act: (ids) => nudgeSelection(0, -STEP, ids) },
  { label: 'Move down', icon: 'arrow-down', act: (ids) => nudgeSelection(0, STEP, ids) },
  { label: 'Move right', icon: 'arrow-forward', act: (ids) => nudgeSelection(STEP, 0, ids) },
  { label: 'Make smaller', icon: 'contract-outline', act: (ids) => scaleSelection(1 / GROWTH, ids) },
  { label: 'Make larger', icon: 'expand-outline', act: (ids) => scaleSelection(GROWTH, ids) },
  {
    label: 'Rotate left',
    icon: 'refresh-outline',
    isMirrored: true,
    act: (ids) => rotateSelection(-TURN, ids),
  },
  { label: 'Rotate right', icon: 'refresh-outline', act: (ids) => rotateSelection(TURN, ids) },
  { label: 'Bring forward', icon: 'arrow-up-circle-outline', act: (ids) => restackSelection('forward', ids) },
  { label: 'Send back', icon: 'arrow-down-circle-outline', act: (ids) => restackSelection('backward', ids) },
  { label: 'Delete', icon: 'trash-outline', act: deleteSelection },
];
