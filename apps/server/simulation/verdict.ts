import { isDeepStrictEqual } from 'node:util';
import { liveRecords, type DeviceStore } from '@junk-journal/device-store';
import { summarise } from '@junk-journal/rules';
import { backendOver, openTestDevice } from '../src/testing/test-device';
import { shownMarks } from './ledger';
import type { Account, World } from './world';

async function contentsOf(store: DeviceStore) {
  const { tables } = store.snapshot;
  const holders = [...tables.page.values(), ...tables.scrap.values()];
  const elements = await Promise.all(
    holders.map(async ({ id }) => [id, await store.readElements(id)] as const),
  );
  return {
    tables,
    holders: new Map(holders.map((holder) => [holder.id, holder])),
    elements: new Map(elements),
  };
}

function* faultsOfShape({ tables, holders, elements }: Awaited<ReturnType<typeof contentsOf>>) {
  for (const holder of holders.values()) {
    const summary = summarise(elements.get(holder.id) ?? []);
    if (!isDeepStrictEqual({ ...holder, ...summary }, holder)) yield `the summary of ${holder.id} is wrong`;
  }
  const placed = [...tables.journal.values()].flatMap(({ id, pageOrder }) =>
    pageOrder.map((page) => `${id} ${page}`),
  );
  const belonging = [...tables.page.values()].map(({ id, journalId }) => `${journalId} ${id}`);
  if (!isDeepStrictEqual(placed.sort(), belonging.sort())) yield 'a page is not once in its journal’s order';
  const dates = liveRecords(tables.page).flatMap(({ date }) => date ?? []);
  if (new Set(dates).size < dates.length) yield 'a date has two pages';
}

async function* faultsOfAccount(world: World, account: Account) {
  const { ledger } = account;
  for (const phone of world.phones) if (phone.launch.account !== account) await phone.open(account);
  for (const { launch } of [...world.phones, ...world.phones]) {
    for (const key of launch.outbox.state.getState().failedUploads.keys())
      await launch.outbox.retryUpload(key);
    await launch.sync();
  }
  const newcomer = await openTestDevice(backendOver(account.call));
  await newcomer.sync();
  const contents = await contentsOf(newcomer.store);

  for (const { name, launch } of world.phones) {
    const [left] = launch.store.snapshot.queue;
    if (left) yield `${name} still holds ${JSON.stringify(left)}`;
    else if (!isDeepStrictEqual(await contentsOf(launch.store), contents))
      yield `${name} disagrees with the server`;
  }
  yield* faultsOfShape(contents);

  for (const echo of world.echoes) await echo();
  await newcomer.sync();
  if (!isDeepStrictEqual(await contentsOf(newcomer.store), contents))
    yield 'twice: a repeated push changed something';

  const shown = await shownMarks(newcomer.store);
  for (const mark of ledger.owed()) {
    const photoKey = /^photo (.*)/.exec(mark)?.[1];
    if (!shown.has(mark)) yield `lost: ${mark}`;
    else if (photoKey && (await account.call('GET', `/media/${photoKey}`)).statusCode !== 200)
      yield `no file: ${mark}`;
  }
  for (const mark of shown)
    if (!ledger.made.has(mark) && mark !== 'A prompt') yield `not this account’s: ${mark}`;
  const visited = new Set([...contents.tables.visit.values()].map(({ date }) => date));
  for (const date of ledger.visitedDates) if (!visited.has(date)) yield `lost: the visit of ${date}`;
}

/** Lets every phone sync each account in peace, and lists what is then wrong. */
export async function verdictOn(world: World): Promise<string[]> {
  await world.calm();
  const faults: string[] = [];
  for (const account of world.accounts)
    for await (const fault of faultsOfAccount(world, account)) faults.push(fault);
  return [...world.faults, ...faults];
}
