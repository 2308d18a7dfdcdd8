import { adding } from '@junk-journal/rules';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openPostgres } from './db/postgres';
import { purgeAccount } from './jobs/purge';
import { readSettings } from './settings';
import { backendAt, createDeployment, signUpAt } from './testing/deployment';
import { contentsOf, furnish } from './testing/lived-in';
import { sampleText } from './testing/samples';
import { openTestDevice } from './testing/test-device';
import { syncInTurn, wordsOn } from './testing/two-devices';

let deployment, urls;
beforeAll(async () => {
  deployment = await createDeployment(process.env.TEST_DATABASE_URL);
  // Both find an empty database, and race to migrate and seed it.
  urls = (await Promise.all([deployment.serve(), deployment.serve()])).map(({ url }) => url);
}, 300_000);
afterAll(() => deployment.remove());

describe('two processes on one database and one data folder', () => {
  it('serve one user’s devices at once, while two purges run', async () => {
    const { token, user } = await signUpAt(urls[0]);
    const backends = urls.map((url) => backendAt(url, token));
    const devices = await Promise.all([...backends, ...backends].map((backend) => openTestDevice(backend)));
    const { page, imageKey } = await furnish(devices[0].store, user.id, 'Words');
    await syncInTurn(...devices);

    const settings = readSettings({ INIT_CWD: deployment.folder });
    const purgers = await Promise.all(urls.map(() => openPostgres(deployment.databaseUrl)));
    const inTwoMonths = new Date(Date.now() + 60 * 24 * 60 * 60 * 1000);
    const repeat = async (step) => {
      for (let turn = 0; turn < 15; turn++) await step(turn);
    };
    await Promise.all([
      ...devices.map(({ store, sync }, device) =>
        repeat((turn) =>
          store.commit([adding('element', sampleText(page.id, `${device}.${turn}`))]).then(sync),
        ),
      ),
      ...purgers.map(({ db, close }) =>
        repeat(() => purgeAccount(db, settings, user.id, inTwoMonths)).finally(close),
      ),
    ]);

    await syncInTurn(...devices);
    expect(await wordsOn(devices[0], page.id)).toHaveLength(1 + devices.length * 15);
    for (const { store } of devices)
      expect(await contentsOf(store)).toEqual(await contentsOf(devices[0].store));
    expect(await backends[1].downloadMedia(imageKey)).not.toBeNull();

    await backends[0].signOut();
    await expect(backends[1].pull(0)).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it('keep one count of sign-in attempts', async () => {
    const { signInsPerMinute } = readSettings({});
    const guess = (_, turn) => backendAt(urls[turn % 2]).signIn({ email: 'a@example.com', password: '' });
    const failures = await Promise.allSettled(Array.from({ length: signInsPerMinute + 4 }, guess));
    expect(failures.filter(({ reason }) => reason.code === 'too-many-attempts')).toHaveLength(4);
  });
});
