import type { Size } from '@junk-journal/canvas';
import type { Page } from '@junk-journal/records';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewDayOffer } from '@/components/daily/NewDayOffer';
import { readSizeNow } from '@/lib/size-now';
import { CanvasSurface } from './CanvasSurface';

interface PageCanvasProps {
  page: Page;
}

export function PageCanvas({ page }: PageCanvasProps) {
  const [size, setSize] = useState<Size>();
  const desk = useRef<View>(null);

  function resize({ width, height }: Size) {
    // A browser gives no size to a screen that lies under another.
    if (width > 0 && height > 0)
      setSize((known) => (known?.width === width && known.height === height ? known : { width, height }));
  }
  useLayoutEffect(() => void (desk.current && readSizeNow(desk.current, resize)), []);

  return (
    <View
      ref={desk}
      testID="page-desk"
      style={styles.desk}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
    >
      {size && <CanvasSurface key={page.id} page={page} size={size} />}
      <NewDayOffer pageId={page.id} />
    </View>
  );
}

const styles = StyleSheet.create({ desk: { flex: 1, overflow: 'hidden' } });
