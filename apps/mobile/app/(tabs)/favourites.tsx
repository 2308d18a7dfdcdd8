import { TabScreen } from '@/components/shell/TabScreen';

export default function FavouritesTab() {
  return <TabScreen title="Favourites">{null}</TabScreen>;
}
