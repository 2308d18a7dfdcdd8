import { StyleSheet, View } from 'react-native';
import { ToolButton } from '@/components/pickers/ToolButton';
import type { PageSource } from './page-source';
import { PAGE_SOURCES, type SourceName } from './page-sources';

interface SourceTabsProps {
  value: SourceName;
  hasPages: boolean;
  onChange: (source: SourceName) => void;
}

export function SourceTabs({ value, hasPages, onChange }: SourceTabsProps) {
  const sources = Object.entries(PAGE_SOURCES) as [SourceName, PageSource][];
  return (
    <View role="tablist" aria-label="Start from" style={styles.row}>
      {sources.map(([name, { label, icon, needsPages }]) => (
        <ToolButton
          key={name}
          role="tab"
          aria-selected={name === value}
          label={label}
          icon={icon}
          active={name === value}
          disabled={needsPages && !hasPages}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
