import type { Size } from '@junk-journal/canvas';
import type { Page } from '@junk-journal/records';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { NewDayOffer } from '@/components/daily/NewDayOffer';
import { CanvasSurface } from './CanvasSurface';

interface PageCanvasProps {
  page: Page;
}

export function PageCanvas({ page }: PageCanvasProps) {
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser gives no size to a screen that lies under another.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="page-desk" style={styles.desk} onLayout={measure}>
      {size && <CanvasSurface key={page.id} page={page} size={size} />}
      <NewDayOffer pageId={page.id} />
    </View>
  );
}

const styles = StyleSheet.create({ desk: { flex: 1, overflow: 'hidden' } });
