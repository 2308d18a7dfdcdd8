import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that ships with the app. */
export async function readBundledFile(module: number): Promise<Uint8Array> {
  // Given a picture's dimensions, expo-asset on Android names a drawable resource instead of a file.
  const { name, type, hash, uri } = Asset.fromModule(module);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
