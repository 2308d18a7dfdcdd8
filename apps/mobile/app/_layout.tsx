import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from '@/components/shell/AppProviders';
import { SessionGate } from '@/components/shell/SessionGate';
import { SignedInServices } from '@/components/shell/SignedInServices';
import { keepAppForOffline } from '@/lib/offline-shell';
import { useSession } from '@/stores/session';
// A route's code is otherwise run at the first tap on it, and the editor is what nearly every launch is for.
import './page/[id]';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();
keepAppForOffline();

export default function RootLayout() {
  const signedIn = useSession((session) => session.phase === 'signed-in');
  return (
    <AppProviders>
      <SessionGate>
        {/* From iOS 26 a swipe anywhere goes back, which would fight turning pages and sliders. The edge still does. */}
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="index" />
            <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
            <Stack.Screen name="journal/[id]" />
            <Stack.Screen name="page/[id]" options={{ gestureEnabled: false }} />
            <Stack.Screen name="bin" />
            <Stack.Screen name="template/[id]" />
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
            <Stack.Screen name="settings" />
            <Stack.Screen name="community" />
            <Stack.Screen name="not-synced" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        {signedIn && <SignedInServices />}
      </SessionGate>
    </AppProviders>
  );
}
