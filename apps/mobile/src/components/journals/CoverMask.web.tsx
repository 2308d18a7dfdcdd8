import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { coverCorners } from './cover-geometry';

// masked-view drops its children in a browser.
export function CoverMask({ width, children }: PropsWithChildren<{ width: number }>) {
  return <View style={[StyleSheet.absoluteFill, styles.clipped, coverCorners(width)]}>{children}</View>;
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
