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

// Android shows only the outline of a notification's icon, so the paper is solid and all else is clear.
const NOTIFICATION_SIDE = 96;
const flat = await art(SIDE).flatten({ background: '#000' }).toBuffer();
const paper = await sharp(flat).threshold(225).toBuffer();
const outline = await sharp(paper)
  .trim()
  .resize(NOTIFICATION_SIDE, NOTIFICATION_SIDE, { fit: 'contain' })
  .extractChannel(0)
  .toBuffer();
await sharp({
  create: { width: NOTIFICATION_SIDE, height: NOTIFICATION_SIDE, channels: 3, background: '#fff' },
})
  .joinChannel(outline)
  .toFile('assets/icon-notification.png');
