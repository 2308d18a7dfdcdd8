import { restingView, type Size } from '@junk-journal/canvas';
import type { Page } from '@junk-journal/records';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePainter } from '@/components/page-view';
import { useOverlays } from '@/components/ui/overlays';
import { watchDesktopInput } from '@/lib/desktop-input';
import { useKeyboardHeight } from '@/lib/keyboard-height';
import { paste, saveTyping, useEditor } from '@/stores/editor';
import { useIsFocused } from 'expo-router';
import { CanvasDisplay } from './canvas-display';
import { CanvasDriver } from './canvas-driver';
import { GuideLines } from './GuideLines';
import { PageSheet } from './PageSheet';
import { PenLine } from './PenLine';
import { RetryBadges } from './RetryBadges';
import { SelectionFrame } from './SelectionFrame';
import { shortcutsFor } from './shortcuts';
import { TypingLayer } from './TypingLayer';
import { useCanvasGesture } from './use-canvas-gesture';

interface CanvasSurfaceProps {
  page: Page;
  size: Size;
}

export function CanvasSurface({ page, size }: CanvasSurfaceProps) {
  const [display] = useState(() => new CanvasDisplay(page.id, size));
  const [driver] = useState(() => new CanvasDriver(display));
  const { live } = display;
  const { penLine } = display.traces;
  const surface = useRef<View>(null);
  const gesture = useCanvasGesture(driver, live, surface);
  const painter = usePainter();
  const keyboardHeight = useKeyboardHeight();
  const isTyping = useEditor((editor) => editor.editingTextId !== null);
  const isFocused = useIsFocused();

  useLayoutEffect(() => driver.open(), [driver]);
  useEffect(() => driver.paintWith(painter), [driver, painter]);
  useLayoutEffect(() => display.resize(size, keyboardHeight), [display, size, keyboardHeight, isTyping]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'active') return;
      driver.letGo();
      saveTyping();
    });
    return () => leaving.remove();
  }, [driver]);

  useEffect(
    () =>
      watchDesktopInput(surface, {
        shortcuts: shortcutsFor(display),
        onPaste: paste,
        onUnload: saveTyping,
        onWheel: (at, shift, factor) => display.nudgeView(at, shift, factor),
        isInFront: () => isFocused && !driver.isBusy && useOverlays.getState().shown.size === 0,
      }),
    [display, driver, isFocused],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View ref={surface} collapsable={false} style={StyleSheet.absoluteFill}>
          <PageSheet page={page} display={display} restingScale={restingView(size).scale} />
          <PenLine ref={penLine} />
          <GuideLines live={live} />
          <SelectionFrame live={live} canvas={size} />
        </View>
      </GestureDetector>
      <RetryBadges live={live} />
      <TypingLayer display={display} />
    </>
  );
}
