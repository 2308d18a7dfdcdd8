import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// The emoji font holds each picture twice. Skia paints the COLR copy, and the SVG one is four fifths of the file.

const HEADER_BYTES = 12;
const ENTRY_BYTES = 16;

function withoutTable(font: Buffer, tag: string): Buffer {
  const entries = Array.from({ length: font.readUInt16BE(4) }, (_, index) => {
    const start = HEADER_BYTES + index * ENTRY_BYTES;
    return Buffer.from(font.subarray(start, start + ENTRY_BYTES));
  }).filter((entry) => entry.toString('latin1', 0, 4) !== tag);

  const header = Buffer.from(font.subarray(0, HEADER_BYTES));
  header.writeUInt16BE(entries.length, 4);
  let offset = HEADER_BYTES + entries.length * ENTRY_BYTES;
  const tables = entries.map((entry) => {
    const [start, length] = [entry.readUInt32BE(8), entry.readUInt32BE(12)];
    const padded = Buffer.concat([font.subarray(start, start + length)], Math.ceil(length / 4) * 4);
    entry.writeUInt32BE(offset, 8);
    offset += padded.length;
    return padded;
  });
  return Buffer.concat([header, ...entries, ...tables]);
}

for (const name of await readdir('dist', { recursive: true })) {
  const file = join('dist', name);
  if (/NotoColorEmoji.*\.ttf$/.test(name)) await writeFile(file, withoutTable(await readFile(file), 'SVG '));
}
