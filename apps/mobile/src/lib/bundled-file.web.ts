import { Asset } from 'expo-asset';

export async function readBundledFile(module: number): Promise<Uint8Array> {
  const { uri, name } = Asset.fromModule(module);
  const reply = await fetch(uri);
  if (!reply.ok) throw new Error(`The server answered ${reply.status} for ${name}`);
  return new Uint8Array(await reply.arrayBuffer());
}
