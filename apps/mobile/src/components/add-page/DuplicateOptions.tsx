import { StyleSheet } from 'react-native';
import { PageThumbnail } from '@/components/page-view';
import { Stepper } from '@/components/ui';
import { radius, shadow } from '@/theme';
import type { SourceOptionsProps } from './page-source';

export function DuplicateOptions({ pages, choices: { original }, onChange }: SourceOptionsProps) {
  const page = pages[original];
  return (
    <>
      <Stepper
        label="Page to copy"
        value={original + 1}
        max={pages.length}
        onChange={(number) => onChange({ original: number - 1 })}
      />
      {page && <PageThumbnail holder={page} width={120} style={styles.page} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center', borderRadius: radius.page, boxShadow: shadow.page },
});
