import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearanceChoice = 'system' | 'light' | 'dark';

export const useAppearance = create(
  persist<{ choice: AppearanceChoice }>(() => ({ choice: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
