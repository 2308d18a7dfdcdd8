import { TODAYS_PAGE } from '@/components/assets/destinations';
import { LibraryView } from '@/components/favourites/LibraryView';
import { TabScreen } from '@/components/shell/TabScreen';

export default function FavouritesScreen() {
  return (
    <TabScreen title="Favourites">
      <LibraryView destination={TODAYS_PAGE} />
    </TabScreen>
  );
}
