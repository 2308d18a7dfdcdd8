import type { Contact } from '@junk-journal/canvas';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, PointerType, type GestureType } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';

export interface PointerDetails extends Pick<Contact, 'kind' | 'pressure'> {
  /** Shift is held. */
  extendsSelection: boolean;
}

/** What raw touches leave out. */
export interface PointerReader {
  /** To run beside the gesture that takes the touches. */
  gestures: GestureType[];
  watch(view: RefObject<View | null>): () => void;
  /** A worklet, for the touch event in hand. */
  read(type: PointerType): PointerDetails;
}

/** Only a pan reports a stylus's pressure. The system itself drops or cancels a palm's touches. */
export function createPointerReader(): PointerReader {
  const pressure = makeMutable(0.5);
  const note = ({ stylusData }: { stylusData?: { pressure: number } }) => {
    'worklet';
    if (stylusData && stylusData.pressure > 0) pressure.set(Math.min(1, stylusData.pressure));
  };
  return {
    gestures: [Gesture.Pan().withTestId('stylus-pressure').minDistance(0).onBegin(note).onUpdate(note)],
    watch: () => () => undefined,
    read(type) {
      'worklet';
      if (type === PointerType.STYLUS)
        return { kind: 'pen', pressure: pressure.get(), extendsSelection: false };
      return {
        kind: type === PointerType.MOUSE ? 'mouse' : 'finger',
        pressure: 0.5,
        extendsSelection: false,
      };
    },
  };
}
