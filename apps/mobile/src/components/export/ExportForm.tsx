import type { Page } from '@junk-journal/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { holdPreviews, PageThumbnail } from '@/components/page-view';
import { Button, notifyError, Segments, Text } from '@/components/ui';
import { reportError } from '@/lib/crash-reports';
import { messageOf } from '@/lib/message-of';
import { sharePicture } from '@/lib/share-picture';
import { shadow, space } from '@/theme';
import { exportFileName, exportSize, type ExportScale } from './export-pages';
import { usePreparedExport } from './use-prepared-export';

interface ExportFormProps {
  pages: readonly Page[];
  onDone: () => void;
}

type Part = 'spread' | 0 | 1;

const PARTS: { value: Part; label: string }[] = [
  { value: 'spread', label: 'Spread' },
  { value: 0, label: 'Left page' },
  { value: 1, label: 'Right page' },
];
const SCALES: { value: ExportScale; label: string }[] = [
  { value: 1, label: '1x' },
  { value: 2, label: '2x' },
];
const PREVIEW_WIDTH = 132;

export function ExportForm({ pages, onDone }: ExportFormProps) {
  const [part, setPart] = useState<Part>('spread');
  const [scale, setScale] = useState<ExportScale>(2);
  const [busy, setBusy] = useState(false);

  const chosen = part === 'spread' || pages.length === 1 ? pages : pages.slice(part, part + 1);
  const { width, height } = exportSize(chosen.length, scale);
  const takeExport = usePreparedExport(chosen, scale);

  async function share() {
    setBusy(true);
    const releasePreviews = holdPreviews();
    try {
      const bytes = await takeExport();
      if (!bytes) return;
      await sharePicture(bytes, exportFileName(chosen));
      onDone();
    } catch (error) {
      reportError(error);
      notifyError(`Export failed. ${messageOf(error)}`);
    } finally {
      releasePreviews();
      setBusy(false);
    }
  }

  return (
    <View style={styles.form}>
      <View style={styles.preview}>
        {chosen.map((page) => (
          <PageThumbnail key={page.id} holder={page} width={PREVIEW_WIDTH} />
        ))}
      </View>
      {pages.length > 1 && (
        <Segments label="What to export" options={PARTS} value={part} onChange={setPart} />
      )}
      <Segments label="Scale" options={SCALES} value={scale} onChange={setScale} />
      <Text variant="small" colour="secondaryText" centred tabular>
        {`PNG, ${width} × ${height} pixels`}
      </Text>
      <Button label="Share PNG" icon="share-outline" busy={busy} onPress={() => void share()} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  preview: { flexDirection: 'row', alignSelf: 'center', marginVertical: space.sm, boxShadow: shadow.page },
});
