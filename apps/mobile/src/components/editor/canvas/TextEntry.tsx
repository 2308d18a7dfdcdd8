import { isRightToLeft, TEXT_LINE_HEIGHT, textInset, WIDEST_HUGGING_TEXT } from '@junk-journal/canvas';
import { LIMITS, type ElementOf } from '@junk-journal/records';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { notify } from '@/components/ui';
import { takeBackKey } from '@/lib/back-key';
import { finishText, typeText } from '@/stores/editor';
import { onPaper } from '@/theme';

interface TextEntryProps {
  text: ElementOf<'text'>;
  /** False once the typing has ended, while the words wait here for their layer. */
  isOpen: boolean;
}

const SLACK_SHARES = { left: 0, center: 0.5, right: 1 } as const;

/** A field over the text's own place, laid out in page units so that its lines break as the painter's do. */
export function TextEntry({ text, isOpen }: TextEntryProps) {
  const { x, y, scale, rotation, flipped, opacity, payload } = text;
  const { width, height, font, size, colour, align, backing, hugsText } = payload;
  const [caret, setCaret] = useState<{ start: number; end: number } | undefined>({
    start: payload.text.length,
    end: payload.text.length,
  });
  useEffect(() => (isOpen ? takeBackKey(finishText) : undefined), [isOpen]);
  // The caret starts at the end, and is then the user's.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setCaret(undefined));
    return () => cancelAnimationFrame(frame);
  }, []);

  function change(words: string) {
    if (words.length >= LIMITS.textLength) {
      notify(`A text holds up to ${LIMITS.textLength.toLocaleString()} characters. Start another for more.`);
    }
    typeText(words);
  }

  const inset = textInset(payload);
  // A box that follows its words is measured a moment after each key; the slack keeps the new letter on its line.
  const slack = hugsText ? Math.max(0, Math.min(2 * size, WIDEST_HUGGING_TEXT - width)) : 0;
  const transform = [{ rotate: `${rotation}deg` }, { scaleX: flipped ? -scale : scale }, { scaleY: scale }];
  return (
    <View
      style={[
        styles.box,
        { left: x - width / 2, top: y - height / 2, width, height, transform, opacity },
        backing !== null && { backgroundColor: backing, borderRadius: size * 0.08 },
      ]}
    >
      <TextInput
        testID={isOpen ? 'text-entry' : undefined}
        aria-label="Text on the page"
        aria-hidden={!isOpen}
        autoFocus={isOpen}
        multiline
        allowFontScaling={false}
        scrollEnabled={false}
        readOnly={!isOpen}
        maxLength={LIMITS.textLength}
        selection={caret}
        value={payload.text}
        placeholder={payload.prompt}
        placeholderTextColor={`${colour}61`}
        selectionColor={`${onPaper.primary}66`}
        cursorColor={onPaper.primaryStrong}
        onChangeText={change}
        style={[
          styles.field,
          {
            left: inset.x - slack * SLACK_SHARES[align],
            top: inset.y,
            width: width - 2 * inset.x + slack,
            height: height - 2 * inset.y + size * TEXT_LINE_HEIGHT,
            fontFamily: font,
            fontSize: size,
            lineHeight: size * TEXT_LINE_HEIGHT,
            color: colour,
            textAlign: align,
            writingDirection: isRightToLeft(payload.text) ? 'rtl' : 'ltr',
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  field: {
    position: 'absolute',
    padding: 0,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
    includeFontPadding: false,
  },
});
