import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LibraryView } from '@/components/favourites/LibraryView';
import { Segments, type Option } from '@/components/ui';
import { openingTab, useAssetBrowser, type BrowserTab } from '@/stores/asset-browser';
import { space } from '@/theme';
import { CatalogueTab } from './CatalogueTab';
import { editedPage } from './destinations';
import { ShapesTab } from './ShapesTab';

interface BrowserTabsProps {
  initialTab: BrowserTab;
  onInserted: () => void;
}

const TABS: Option<BrowserTab>[] = [
  { value: 'stickers', label: 'Stickers' },
  { value: 'images', label: 'Images' },
  { value: 'shapes', label: 'Shapes' },
  { value: 'favourites', label: 'Favourites' },
];

export function BrowserTabs({ initialTab, onInserted }: BrowserTabsProps) {
  const [tab, setTab] = useState(() => openingTab(initialTab));
  useEffect(() => {
    if (initialTab === 'stickers') useAssetBrowser.setState({ tab });
  }, [initialTab, tab]);
  const destination = useMemo(() => editedPage(onInserted), [onInserted]);

  return (
    <>
      <View style={styles.tabs}>
        <Segments asTabs label="Assets" options={TABS} value={tab} onChange={setTab} />
      </View>
      {(tab === 'stickers' || tab === 'images') && (
        <CatalogueTab key={tab} tab={tab} destination={destination} />
      )}
      {tab === 'shapes' && <ShapesTab destination={destination} />}
      {tab === 'favourites' && <LibraryView inEditor destination={destination} />}
    </>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
