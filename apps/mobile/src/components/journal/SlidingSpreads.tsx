import { around, type BookProps } from './book-layout';
import { SlidingSpread } from './SlidingSpread';

interface SlidingSpreadsProps extends BookProps {
  closeUp: boolean;
}

/** Only the open spread and its two neighbours are mounted, however long the journal is. */
export function SlidingSpreads(book: SlidingSpreadsProps) {
  return around(book.spread, 1, 0, Math.floor(book.pages.length / 2)).map((at) => (
    <SlidingSpread key={at} {...book} at={at} />
  ));
}
