import { PAGE_SIZE, type Background } from '@junk-journal/records';
import { path } from './path-data';

/** Where a paper's lines or dots lie along one side: at each multiple of the spacing. */
function rulesAlong(length: number, spacing: number): number[] {
  return Array.from({ length: Math.ceil(length / spacing) - 1 }, (_, index) => (index + 1) * spacing);
}

/** A paper's markings in page units, to be stroked in its line colour with round caps. Null on solid paper. */
export function paperMarkings({
  type,
  spacing,
}: Pick<Background, 'type' | 'spacing'>): { path: string; lineWidth: number } | null {
  if (type === 'solid') return null;
  const columns = rulesAlong(PAGE_SIZE.width, spacing);
  const rows = rulesAlong(PAGE_SIZE.height, spacing);
  if (type === 'dots') {
    const dots = rows.flatMap((y) => columns.map((x) => path`M${x} ${y}h.01`));
    return { path: dots.join(''), lineWidth: Math.min(5, 2 + spacing / 18) };
  }
  const across = rows.map((y) => path`M0 ${y}H${PAGE_SIZE.width}`);
  const down = type === 'grid' ? columns.map((x) => path`M${x} 0V${PAGE_SIZE.height}`) : [];
  return { path: [...across, ...down].join(''), lineWidth: type === 'grid' ? 1.5 : 2 };
}
