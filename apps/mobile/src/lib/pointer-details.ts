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
  /** Whether a contact that joins another is given the first one's kind, whatever it is. */
  namesFirstContactOnly: boolean;
  watch(view: RefObject<View | null>): () => void;
  /** A worklet, for the touch event in hand. */
  read(type: PointerType): PointerDetails;
}

/** Only a pan reports a stylus's pressure. A palm that the system does not drop comes as a finger. */
export function createPointerReader(): PointerReader {
  const pressure = makeMutable(0.5);
  const note = ({ stylusData }: { stylusData?: { pressure: number } }) => {
    'worklet';
    if (stylusData && stylusData.pressure > 0) pressure.set(Math.min(1, stylusData.pressure));
  };
  return {
    gestures: [Gesture.Pan().withTestId('stylus-pressure').minDistance(0).onBegin(note).onUpdate(note)],
    namesFirstContactOnly: true,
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
