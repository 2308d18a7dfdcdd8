import type { Brush, StrokePoint } from '@junk-journal/records';
import { freshElement } from '@junk-journal/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentPreview } from '@/components/page-view';
import { radius } from '@/theme';

interface BrushSampleProps {
  brush: Brush;
  colour: string;
  size: number;
  opacity: number;
  paper: string;
}

const STEPS = 40;
const SWASH = Array.from({ length: STEPS + 1 }, (_, step): StrokePoint => {
  const along = step / STEPS;
  return [along * 110, -Math.sin(along * 2 * Math.PI) * 16, 0.35 + 0.5 * Math.sin(along * Math.PI)];
});

/** A swash from the real brush, on the page's own paper. */
export const BrushSample = memo(function BrushSample({ paper, ...ink }: BrushSampleProps) {
  const payload = { ...ink, points: SWASH, breaks: [], seed: 7 };
  const swash = freshElement({ kind: 'stroke', payload }, { id: ink.brush, pageId: '' });
  return (
    <View style={[styles.scrap, { backgroundColor: paper }]}>
      <ContentPreview elements={[swash]} width={42 + ink.size / 4} />
    </View>
  );
});

const styles = StyleSheet.create({
  scrap: {
    width: 40,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.page,
  },
});
