import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Toasts } from '@/components/ui/Toasts';
import { queryClient, refetchOnReturn } from '@/lib/query-client';
import { setSystemScheme } from '@/lib/system-scheme';
import { useAppearance } from '@/stores/appearance';
import { palettes, useScheme } from '@/theme';

interface AppProvidersProps {
  children: ReactNode;
}

const NAVIGATION_THEMES = {
  light: navigationTheme(DefaultTheme, 'light'),
  dark: navigationTheme(DarkTheme, 'dark'),
};

function navigationTheme(base: typeof DefaultTheme, scheme: keyof typeof palettes): typeof DefaultTheme {
  const { screen, card, border, text, primaryStrong } = palettes[scheme];
  // The same face as the rest of the chrome: in a browser, the navigator would pick another.
  const fonts = Object.fromEntries(
    Object.entries(base.fonts).map(([weight, font]) => [weight, { ...font, fontFamily: 'System' }]),
  ) as typeof base.fonts;
  return {
    ...base,
    fonts,
    colors: { ...base.colors, background: screen, card, border, text, primary: primaryStrong },
  };
}

export function AppProviders({ children }: AppProvidersProps) {
  const scheme = useScheme();
  const choice = useAppearance((appearance) => appearance.choice);
  useEffect(() => setSystemScheme(choice), [choice]);
  useEffect(() => refetchOnReturn(), []);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <OverlayHost>{children}</OverlayHost>
          <Toasts />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
