import type { DeviceStore } from '@junk-journal/device-store';
import { adding, addingPage, changing } from '@junk-journal/rules';
import { sampleJournal, samplePage, sampleText } from './samples';
import { backendOver, openTestDevice } from './test-device';
import type { TestServer } from './test-server';

type Device = Awaited<ReturnType<typeof openTestDevice>>;

export async function syncInTurn(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** The words on a page, sorted. */
export async function wordsOn({ store }: { store: DeviceStore }, pageId: string): Promise<string[]> {
  const elements = await store.readElements(pageId);
  return elements.flatMap((element) => (element.kind === 'text' ? element.payload.text : [])).sort();
}

/** Changes the text that says `from`. */
export async function retype({ store }: Device, pageId: string, from: string, text: string): Promise<void> {
  const element = (await store.readElements(pageId)).find(
    (each) => each.kind === 'text' && each.payload.text === from,
  );
  if (element?.kind !== 'text') throw new Error(`The page has no text "${from}"`);
  await store.commit([changing('element', element, { payload: { ...element.payload, text } })]);
}

/** A new account whose two devices both have a journal, its page, and a text that says "first". */
export async function twoDevices(server: TestServer) {
  const account = await server.signUp();
  const [a, b] = [
    await openTestDevice(backendOver(account.call)),
    await openTestDevice(backendOver(account.call)),
  ];
  const journal = sampleJournal(account.user.id);
  const page = samplePage(journal.id);
  const text = sampleText(page.id, 'first');
  await a.store.commit([adding('journal', journal), addingPage(page, 'end'), adding('element', text)]);
  await syncInTurn(a, b);
  return { account, a, b, journal, page, text };
}
