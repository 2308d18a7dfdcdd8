import { Appearance } from 'react-native';

/** Makes what the system draws, such as the keyboard and the pickers, follow the app's own choice. */
export const setSystemScheme = (choice: 'system' | 'light' | 'dark'): void =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
