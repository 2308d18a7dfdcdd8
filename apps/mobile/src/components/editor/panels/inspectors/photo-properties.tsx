import type { ElementOf } from '@junk-journal/records';
import { EdgeChoice } from './EdgeChoice';
import type { Property } from './Inspector';

export type PhotoSheet = 'crop' | 'replace';

export function photoProperties(
  photo: ElementOf<'image'>,
  { isAlone, openSheet }: { isAlone: boolean; openSheet: (sheet: PhotoSheet) => void },
): (Property | false)[] {
  const { assetId, imageKey, crop } = photo.payload;
  const isSlot = !assetId && !imageKey;
  return [
    isAlone && !isSlot && { label: 'Crop', icon: 'crop-outline', onPress: () => openSheet('crop') },
    {
      label: 'Edge',
      icon: 'tablet-portrait-outline',
      control: <EdgeChoice key={JSON.stringify(crop)} photo={photo} />,
    },
    isAlone && {
      label: isSlot ? 'Add photo' : 'Replace',
      icon: 'images-outline',
      onPress: () => openSheet('replace'),
    },
  ];
}
