import { usePathname } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { outOfReach } from '@/lib/out-of-reach';
import { useOverlays } from './overlays';
import { forgetTap, guardLastTap, noteTap } from './tap-guard';
import { TapGuard } from './TapGuard';

interface OverlayHostProps {
  children: ReactNode;
}

export function OverlayHost({ children }: OverlayHostProps) {
  const path = usePathname();
  // An overlay belongs to the screen that opened it, and waits there while another is pushed on top.
  const overlays = [...useOverlays((state) => state.shown)];
  const topId = overlays.findLast(([, overlay]) => overlay.path === path)?.[0];
  useLayoutEffect(guardLastTap, [path, topId]);
  return (
    <View style={styles.app} onTouchStart={forgetTap} onTouchEnd={noteTap}>
      <View style={styles.app} {...outOfReach(topId !== undefined)}>
        {children}
      </View>
      {overlays.map(([id, overlay]) => (
        <View
          key={id}
          style={[StyleSheet.absoluteFill, overlay.path !== path && styles.waiting]}
          {...outOfReach(id !== topId)}
        >
          {overlay.content}
        </View>
      ))}
      <TapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  waiting: { display: 'none' },
});
