import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { LoadFailure, Screen, Skeleton } from '@/components/ui';
import { useTemplateEntries } from '@/stores/templates';
import { space } from '@/theme';
import { TemplateDetail } from './TemplateDetail';
import { useListedTemplate } from './use-collection';

interface TemplateScreenProps {
  id: string;
}

/** A template that the device knows can be looked at and unsaved without the server. */
export function TemplateScreen({ id }: TemplateScreenProps) {
  const { data, error, refetch } = useListedTemplate(id);
  const [known] = useTemplateEntries(useMemo(() => [id], [id]));
  const entry = data ?? known;
  return (
    <Screen back title={entry?.title ?? 'Template'}>
      {entry && <TemplateDetail entry={entry} listed={data} failure={error} />}
      {!entry && error && <LoadFailure error={error} onRetry={() => void refetch()} />}
      {!entry && !error && <Skeleton style={styles.skeleton} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 400, margin: space.xl } });
