import { Menu, type MenuItem } from '@/components/ui';
import type { PhotoSource } from './pick-photos';

interface PhotoSourceMenuProps {
  title: string;
  more?: MenuItem;
  onChoose: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceMenu({ more, onChoose, ...menu }: PhotoSourceMenuProps) {
  return (
    <Menu
      {...menu}
      items={[
        { label: 'Choose from gallery', icon: 'images-outline', onPress: () => onChoose('gallery') },
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => onChoose('camera') },
        more ?? false,
      ]}
    />
  );
}
