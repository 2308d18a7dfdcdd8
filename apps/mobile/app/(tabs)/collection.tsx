import { TabScreen } from '@/components/shell/TabScreen';
import { CollectionView } from '@/components/templates/CollectionView';

export default function CollectionTab() {
  return (
    <TabScreen title="Collection">
      <CollectionView />
    </TabScreen>
  );
}
