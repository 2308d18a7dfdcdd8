import { useFocusEffect } from 'expo-router';
import { create } from 'zustand';

export const useBusyFoot = create(() => ({ claims: 0 }));

function claimFoot(): () => void {
  const count = (step: number) => useBusyFoot.setState(({ claims }) => ({ claims: claims + step }));
  count(1);
  return () => count(-1);
}

/** Keeps toasts off the controls at the foot of the caller's screen, while that screen is in front. */
export const useToastsAtTop = (): void => useFocusEffect(claimFoot);
