import { TODAYS_PAGE } from '@/components/assets/destinations';
import { LibraryView } from '@/components/favourites/LibraryView';
import { TabScreen } from '@/components/shell/TabScreen';
import { SavedTemplates } from '@/components/templates/SavedTemplates';

export default function FavouritesScreen() {
  return (
    <TabScreen title="Favourites">
      <LibraryView destination={TODAYS_PAGE} renderHeader={(query) => <SavedTemplates query={query} />} />
    </TabScreen>
  );
}
