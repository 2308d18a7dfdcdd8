import { scaleSize } from '@junk-journal/canvas';
import { LIMITS, type Asset } from '@junk-journal/records';
import { adding, freshElement, zAbove } from '@junk-journal/rules';
import { newId } from '@/lib/ids';
import { openPage } from '@/lib/navigation';
import { deviceStore } from '@/stores/account';
import { ensureDayPage } from '@/stores/today';

export async function stickOnToday(sticker: Asset): Promise<void> {
  const pageId = ensureDayPage();
  const elements = await deviceStore().readElements(pageId);
  if (elements.length >= LIMITS.elementsPerPage) throw new Error('Today’s page is full.');
  const content = { kind: 'sticker', payload: { assetId: sticker.id, ...scaleSize(sticker, 0.6) } } as const;
  await deviceStore().commit([
    adding('element', freshElement(content, { id: newId(), pageId, z: zAbove(elements) })),
  ]);
  openPage(pageId);
}
