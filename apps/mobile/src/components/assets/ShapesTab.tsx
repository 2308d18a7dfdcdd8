import { createAssetSearch } from '@junk-journal/catalogue';
import { useCallback, useMemo, useState } from 'react';
import { Chips } from '@/components/ui';
import { useAssetBrowser } from '@/stores/asset-browser';
import { STARTER_CATALOGUE } from '@/stores/catalogue';
import type { Destination } from './destinations';
import type { Insertable } from './insertable';
import { PreviewSheet } from './PreviewSheet';
import { SearchRow } from './SearchRow';
import { SHAPE_COLOURS, SHAPE_GROUPS, shapePresets } from './shape-presets';
import { ShapeColours } from './ShapeColours';
import { Tile } from './Tile';
import { TileGrid } from './TileGrid';
import { usePicking } from './use-picking';
import { usePlace } from './use-place';

interface ShapesTabProps {
  destination: Destination;
}

const GROUPS = [{ value: null, label: 'All' }, ...SHAPE_GROUPS];

export function ShapesTab({ destination }: ShapesTabProps) {
  const { query, group, ...place } = usePlace('shapes');
  const { pick } = usePicking(STARTER_CATALOGUE, destination);
  const colour = useAssetBrowser(
    ({ shapeColour }) => SHAPE_COLOURS.find(({ name }) => name === shapeColour) ?? SHAPE_COLOURS[0],
  );
  const [previewed, setPreviewed] = useState<Insertable>();

  const search = useMemo(() => createAssetSearch(shapePresets(colour)), [colour]);
  const items = useMemo(
    () => search(query).filter(({ category }) => !group || category === group),
    [search, query, group],
  );
  const renderTile = useCallback(
    (item: Insertable, size: number) => <Tile item={item} size={size} onPress={pick} onHold={setPreviewed} />,
    [pick],
  );

  return (
    <>
      <SearchRow label="Search shapes" {...place.searchField} />
      <Chips<string | null> label="Categories" options={GROUPS} {...place.chips} />
      <ShapeColours value={colour} onChange={({ name }) => useAssetBrowser.setState({ shapeColour: name })} />
      <TileGrid items={items} renderTile={renderTile} empty={place.noMatches} {...place.grid} />
      {previewed && (
        <PreviewSheet item={previewed} destination={destination} onClose={() => setPreviewed(undefined)} />
      )}
    </>
  );
}
