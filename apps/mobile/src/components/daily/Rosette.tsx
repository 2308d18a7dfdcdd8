import { MILESTONE_ASSETS } from '@junk-journal/catalogue';
import { Image } from 'expo-image';
import { usePictureUri } from '@/lib/pictures-uri';
import { usePalette } from '@/theme';

interface RosetteProps {
  days: number;
  size: number;
  /** One that is not yet earned shows as a silhouette. */
  earned: boolean;
}

export const rosetteFor = (days: number) => MILESTONE_ASSETS.find(({ milestone }) => milestone === days);

export function Rosette({ days, size, earned }: RosetteProps) {
  const palette = usePalette();
  const uri = usePictureUri({ assetId: rosetteFor(days)?.id });
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="contain"
      tintColor={earned ? undefined : palette.border}
      style={{ width: size, height: size }}
    />
  );
}
