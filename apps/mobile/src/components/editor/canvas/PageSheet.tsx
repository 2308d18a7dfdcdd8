import { PAGE_BOX } from '@junk-journal/canvas';
import type { Page } from '@junk-journal/records';
import { useLayoutEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Paper } from '@/components/page-view';
import { inkOf, paperOf, useEditor } from '@/stores/editor';
import { onPaper, shadow, themedStyles } from '@/theme';
import type { CanvasDisplay } from './canvas-display';
import { LayerStack } from './LayerStack';
import { PageSpace } from './PageSpace';
import { StoredPicture } from './StoredPicture';

interface PageSheetProps {
  page: Page;
  display: CanvasDisplay;
  restingScale: number;
}

/** The page: its stored picture at once, then its layers. */
export function PageSheet({ page, display: { live, scene: painter, traces }, restingScale }: PageSheetProps) {
  const styles = useStyles();
  const scene = useStore(painter.shown);
  const background = useEditor((editor) => paperOf(page, editor.previewed));
  const brush = useEditor((editor) => inkOf(editor).brush);
  // In the same frame as the layers that took them in, so that ink neither blinks nor doubles.
  useLayoutEffect(() => traces.settle(scene?.traceCount ?? 0), [traces, scene]);

  const { stack } = traces;
  const width = PAGE_BOX.width * restingScale;
  return (
    <>
      <PageSpace testID="page-canvas" view={live.view} viewScale={restingScale} style={styles.sheet}>
        <Paper background={background} width={width} />
        {!scene && page.elementCount > 0 && (
          <ActivityIndicator
            aria-label="Opening the page"
            color={onPaper.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
        <StoredPicture pageId={page.id} width={width} />
      </PageSpace>
      {scene && <LayerStack ref={stack} scene={scene} background={background} brush={brush} live={live} />}
    </>
  );
}

// The ring shows where a dark page ends on a dark desk.
const useStyles = themedStyles((palette) => ({
  sheet: { boxShadow: `0 0 0 1px ${palette.border}, ${shadow.page}` },
}));
