import { EmptyState } from '@/components/ui';

interface NoMatchesProps {
  onShowAll: () => void;
}

export function NoMatches({ onShowAll }: NoMatchesProps) {
  return (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      message="Try another word, or fewer of them."
      action={{ label: 'Show all', onPress: onShowAll }}
    />
  );
}
