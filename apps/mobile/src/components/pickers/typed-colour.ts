import { colord, extend } from 'colord';
import names from 'colord/plugins/names';

extend([names]);

/** A colour as people type or paste it ("#C0FFEE", "fa0", "rgb(1, 2, 3)", "teal"), as `#rrggbb`. */
export function typedColour(text: string): string | undefined {
  const typed = text.trim();
  return [colord(typed), colord(`#${typed}`)]
    .find((colour) => colour.isValid())
    ?.alpha(1)
    .toHex();
}
