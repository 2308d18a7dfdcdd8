import MaskedView from '@react-native-masked-view/masked-view';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { onPaper } from '@/theme';
import { coverCorners } from './cover-geometry';

/** Cuts its children to the outline of a book's front board. */
export function CoverMask({ width, children }: PropsWithChildren<{ width: number }>) {
  return (
    <MaskedView
      style={StyleSheet.absoluteFill}
      maskElement={<View style={[styles.outline, coverCorners(width)]} />}
    >
      {children}
    </MaskedView>
  );
}

const styles = StyleSheet.create({ outline: { flex: 1, backgroundColor: onPaper.white } });
