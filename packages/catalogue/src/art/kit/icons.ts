import { once, packageJson } from './sources';
import { tag } from './svg';

interface IconSet {
  width: number;
  height: number;
  icons: Record<string, { body: string; width?: number; height?: number }>;
}

function iconsOf(prefix: string) {
  const load = once(() => {
    const set = packageJson<IconSet>(`@iconify-json/${prefix}/icons.json`);
    // People are most of Noto's 25 MB, and none is used.
    const kept = Object.entries(set.icons).filter(([name]) => !name.endsWith('skin-tone'));
    return { ...set, icons: Object.fromEntries(kept) };
  });
  /** The icon, `size` across, centred on the point. */
  return (name: string, x: number, y: number, size: number, colour?: string): string => {
    const set = load();
    const icon = set.icons[name];
    if (!icon) throw new Error(`There is no icon "${name}" in ${prefix}`);
    const [width, height] = [icon.width ?? set.width, icon.height ?? set.height];
    const scale = size / Math.max(width, height);
    const transform = `translate(${x} ${y}) scale(${scale}) translate(${-width / 2} ${-height / 2})`;
    return tag('g', { transform, color: colour }, icon.body);
  };
}

export const picture = iconsOf('noto');
export const engraving = iconsOf('game-icons');
