import type { Page } from '@junk-journal/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageThumbnail } from '@/components/page-view';
import { Button, Sheet, Slider, Stepper, Text } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { radius, shadow, space } from '@/theme';

interface PositionSheetProps {
  title: string;
  label: string;
  action: string;
  /** The place to start from, counting from 0, and how many there are. */
  index: number;
  count: number;
  /** The page to show while a place is chosen. */
  pageAt: (index: number) => Page | undefined;
  onChoose: (index: number) => void;
  onClose: () => void;
}

/** Asks for one place in a journal. */
export function PositionSheet({
  title,
  label,
  action,
  index,
  count,
  pageAt,
  onChoose,
  onClose,
}: PositionSheetProps) {
  const [wanted, setWanted] = useState(index + 1);
  const position = Math.max(1, Math.min(wanted, count));
  const page = pageAt(position - 1);

  function choose() {
    onClose();
    onChoose(position - 1);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={action} onPress={choose} />}>
      {page && (
        <View style={styles.preview}>
          <PageThumbnail holder={page} width={84} style={styles.page} />
          {page.date && <Text variant="label">{formatDate(page.date)}</Text>}
        </View>
      )}
      <Stepper label={label} value={position} max={count} onChange={setWanted} onSubmit={choose} />
      {count > 2 && (
        <Slider
          label="Slide"
          value={position}
          min={1}
          max={count}
          reading={`of ${count}`}
          onChange={setWanted}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: space.sm },
  page: { borderRadius: radius.page, boxShadow: shadow.page },
});
