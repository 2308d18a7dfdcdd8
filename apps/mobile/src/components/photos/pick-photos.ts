import type { Size } from '@junk-journal/canvas';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { notifyError } from '@/components/ui/notify';
import { messageOf } from '@/lib/message-of';
import type { PhotoFile } from '@/lib/photo-file';
import { discardPhotoFile } from '@/lib/photos';
import { deviceStore } from '@/stores/account';
import { preparePhoto, UnusablePhoto } from './prepare-photo';

export type PhotoSource = 'gallery' | 'camera';

export interface KeptPhoto extends Size {
  imageKey: string;
}

export type PhotoProgress = (done: number, total: number) => void;

interface PhotoRequest {
  source: PhotoSource;
  multiple?: boolean;
  onProgress?: PhotoProgress;
}

const PHOTOS_AT_ONCE = 30;
const PROBLEMS_SHOWN = 3;
const NAME_SHOWN = 40;

const DENIALS: Record<PhotoSource, string> = {
  camera: 'To take a photo for your page, allow Junk Journal to use the camera in Settings.',
  gallery: 'To add a photo to your page, allow Junk Journal to use your photos in Settings.',
};

function explainDenial(source: PhotoSource): void {
  notifyError(DENIALS[source], { label: 'Open Settings', onPress: () => void Linking.openSettings() });
}

async function chooseFiles({ source, multiple }: PhotoRequest): Promise<PhotoFile[]> {
  // The system's gallery shares only what the user picks, so there is nothing to ask for beforehand.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    explainDenial(source);
    return [];
  }
  const options: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };
  const several = multiple && {
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: PHOTOS_AT_ONCE,
  };
  const { assets } = await (source === 'camera'
    ? launchCameraAsync(options)
    : launchImageLibraryAsync({ ...options, ...several }));
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({ uri, name: fileName, bytes: fileSize }));
}

function problemWith({ name }: PhotoFile, error: unknown): string {
  const subject = name
    ? `“${name.length > NAME_SHOWN ? `…${name.slice(-NAME_SHOWN)}` : name}”`
    : 'That photo';
  return error instanceof UnusablePhoto
    ? `${subject} ${error.message}.`
    : `${subject} could not be added: ${messageOf(error)}`;
}

function tellOf(problems: readonly string[]): void {
  const untold = problems.length - PROBLEMS_SHOWN;
  const lines = [
    ...problems.slice(0, PROBLEMS_SHOWN),
    ...(untold > 0 ? [`${untold} more could not be added.`] : []),
  ];
  if (lines.length > 0) notifyError(lines.join('\n'));
}

/** Prepares files and keeps them on the device. A file that fails is explained, and stops no other. */
export async function keepPhotos(
  files: readonly PhotoFile[],
  onProgress?: PhotoProgress,
): Promise<KeptPhoto[]> {
  // Taken now, so that a change of account meanwhile cannot put a photo on someone else's shelf.
  const { pictures } = deviceStore();
  const taken = files.slice(0, PHOTOS_AT_ONCE);
  const problems =
    files.length > taken.length ? [`Only ${PHOTOS_AT_ONCE} photos can be added at a time.`] : [];
  const kept: KeptPhoto[] = [];
  // One at a time: a decoded photo can take hundreds of megabytes.
  for (const [done, file] of taken.entries()) {
    onProgress?.(done, taken.length);
    try {
      const { bytes, ...size } = await preparePhoto(file);
      kept.push({ imageKey: await pictures.keep(bytes), ...size });
    } catch (error) {
      problems.push(problemWith(file, error));
    }
  }
  for (const { uri } of files) discardPhotoFile(uri);
  tellOf(problems);
  return kept;
}

/** Photos from the gallery or the camera, kept on the device. None, if the user cancels or has been told why. */
export async function pickPhotos(request: PhotoRequest): Promise<KeptPhoto[]> {
  try {
    return await keepPhotos(await chooseFiles(request), request.onProgress);
  } catch (error) {
    if (/permission/i.test(messageOf(error))) explainDenial(request.source);
    else notifyError(`The ${request.source} could not be opened: ${messageOf(error)}`);
    return [];
  }
}
