import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearance } from '@/stores/appearance';
import { palettes, type Palette } from './palettes';

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme();
  const choice = useAppearance((state) => state.choice);
  if (choice !== 'system') return choice;
  return system === 'dark' ? 'dark' : 'light';
}

export const usePalette = (): Palette => palettes[useScheme()];

/** Builds a style sheet for each scheme once, and gives the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
