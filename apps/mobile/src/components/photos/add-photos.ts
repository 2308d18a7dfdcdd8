import { scatter } from '@junk-journal/canvas';
import { LIMITS, type ElementOf, type PageElement } from '@junk-journal/records';
import { adding, changing, freshElement, Z_STEP, zAbove, type Edit } from '@junk-journal/rules';
import { create } from 'zustand';
import { notifyError } from '@/components/ui/notify';
import { newId } from '@/lib/ids';
import type { PhotoFile } from '@/lib/photo-file';
import { deviceStore } from '@/stores/account';
import { hasRoomFor, insertElements, perform, select, useEditor } from '@/stores/editor';
import { commitWithUndo } from '@/stores/undoable-action';
import { photoContent } from './photo-content';
import { keepPhotos, pickPhotos, type KeptPhoto, type PhotoProgress, type PhotoSource } from './pick-photos';

export const usePhotoProgress = create<{ done: number; total: number }>(() => ({ done: 0, total: 0 }));

type Obtain = (onProgress: PhotoProgress) => Promise<KeptPhoto[]>;

const withProgress = (obtain: Obtain) =>
  obtain((done, total) => usePhotoProgress.setState({ done, total })).finally(() =>
    usePhotoProgress.setState({ done: 0, total: 0 }),
  );

const isOpen = (pageId: string) => useEditor.getState().pageId === pageId;

function laidOut(photos: readonly KeptPhoto[], pageId: string, z: number): PageElement[] {
  return photos.map((photo, at) => {
    const { side, ...spot } = scatter(at, photos.length);
    return freshElement(photoContent(photo, side), { id: newId(), pageId, z: z + at * Z_STEP, ...spot });
  });
}

/** Photos take a moment to prepare. They land on the page that they were chosen for, even once it is left. */
async function addToPage(obtain: Obtain): Promise<void> {
  const { pageId } = useEditor.getState();
  if (!hasRoomFor(1)) return;
  const photos = await withProgress(obtain);
  if (photos.length === 0) return;
  const others = await deviceStore().readElements(pageId);
  const elements = laidOut(photos, pageId, zAbove(others));
  if (isOpen(pageId)) {
    // Several are there to be arranged one by one.
    if (insertElements(elements) && elements.length > 1) select([]);
  } else if (others.length + elements.length > LIMITS.elementsPerPage) {
    notifyError('The page that you left has no room for those photos.');
  } else {
    saveOnLeftPage(elements.map((element) => adding('element', element)));
  }
}

const saveOnLeftPage = (edits: Edit[]) => void commitWithUndo(edits, 'Added to the page that you left');

export const addPhotos = (source: PhotoSource): Promise<void> =>
  addToPage((onProgress) => pickPhotos({ source, multiple: true, onProgress })).catch(notifyError);

export const addPhotoFiles = (files: readonly PhotoFile[]): Promise<void> =>
  addToPage((onProgress) => keepPhotos(files, onProgress)).catch(notifyError);

/** Puts another photo in a picture's frame, or a first one in an empty slot. */
export async function replacePhoto(
  { id, pageId }: ElementOf<'image' | 'sticker'>,
  source: PhotoSource = 'gallery',
): Promise<void> {
  const [photo] = await withProgress((onProgress) => pickPhotos({ source, onProgress }));
  const picture = (await deviceStore().readElements(pageId)).find((element) => element.id === id);
  if (!photo || (picture?.kind !== 'image' && picture?.kind !== 'sticker')) return;
  const { assetId, crop, ...frame } = picture.payload;
  const edits = [changing('element', picture, { payload: { ...frame, imageKey: photo.imageKey } })];
  if (isOpen(pageId)) perform(edits);
  else saveOnLeftPage(edits);
}
