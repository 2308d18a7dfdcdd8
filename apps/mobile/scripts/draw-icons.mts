import sharp from 'sharp';

const SIDE = 1024;
const GROUND = '#047857';
// Android crops an adaptive icon to the middle two thirds.
const SAFE_MARGIN = 130;

const art = (side: number) => sharp('assets/icon.svg').resize(side);

await art(SIDE).flatten({ background: GROUND }).toFile('assets/icon.png');
await art(SIDE - 2 * SAFE_MARGIN)
  .extend({
    top: SAFE_MARGIN,
    bottom: SAFE_MARGIN,
    left: SAFE_MARGIN,
    right: SAFE_MARGIN,
    background: '#0000',
  })
  .toFile('assets/icon-foreground.png');
