import { LIMITS } from '@junk-journal/records';
import { adding, addingPage } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import { users } from '../src/db/schema';
import { purgeAccount } from '../src/jobs/purge';
import { openSession } from '../src/services/sessions';
import { sampleJournal, samplePage } from '../src/testing/samples';
import type { Caller, TestServer } from '../src/testing/test-server';
import { diceFrom, type Dice } from './dice';
import { Ledger } from './ledger';
import { Phone } from './phone';

export interface Account {
  id: string;
  call: Caller;
  ledger: Ledger;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const REQUEST_FATES = {
  prompt: 40,
  slow: 8,
  dropped: 2,
  unanswered: 3,
  late: 2,
  repeated: 4,
  server: 1,
  unauthorized: 1,
};
const EVENTS = {
  act: 52,
  sync: 28,
  connection: 5,
  stray: 4,
  crash: 4,
  fill: 1,
  switch: 2,
  skew: 2,
  nextDay: 1,
  gap: 1,
};

/** Three phones, two accounts and the real server, and all that goes wrong between them. */
export class World {
  readonly dice: Dice;
  readonly phones = ['A', 'B', 'C'].map((name) => new Phone(name, this));
  readonly accounts: Account[] = [];
  readonly strayRequests: (() => Promise<unknown>)[] = [];
  /** Pushes that were merged, to be sent once more when all is over. */
  readonly echoes: (() => Promise<unknown>)[] = [];
  readonly faults: string[] = [];
  readonly story: string[] = [];
  isStormy = false;
  private clock = Date.parse('2020-01-01T12:00:00Z');
  private gaps = 0;
  private count = 0;

  constructor(
    readonly server: TestServer,
    seed: number,
    private readonly act: (phone: Phone, world: World) => Promise<void>,
  ) {
    this.dice = diceFrom(seed);
  }

  tick = (): number => (this.clock += 1000);
  nextNumber = (): number => ++this.count;
  fateOfRequest = () => (this.isStormy ? this.dice.weighted(REQUEST_FATES) : 'prompt');

  note(phone: Phone, event: string, detail?: unknown): void {
    this.story.push(`${phone.name} ${event} ${JSON.stringify(detail ?? '')}`);
  }

  async begin(): Promise<void> {
    const [account] = [await this.addAccount(), await this.addAccount()];
    // Some accounts start at the free limits, so that journals and pages get refused.
    const pageCounts = this.dice.chance(0.3) ? [LIMITS.freePagesPerJournal, 1, 1] : [2];
    const library = pageCounts.flatMap((length) => {
      const journal = sampleJournal(account.id, this.dice.id());
      const pages = Array.from({ length }, () => samplePage(journal.id, this.dice.id()));
      return [adding('journal', journal), ...pages.map((page) => addingPage(page, 'end'))];
    });
    for (const phone of this.phones) {
      await phone.open(account);
      if (phone === this.phones[0]) await phone.launch.store.commit(library);
      await phone.sync();
    }
    this.isStormy = true;
  }

  async step(): Promise<void> {
    const { dice } = this;
    const phone = dice.pick(this.phones) as Phone;
    const event = dice.weighted(EVENTS);
    if (event !== 'act') this.note(phone, event);
    const happenings: Record<typeof event, () => unknown> = {
      act: () => this.act(phone, this),
      sync: () => phone.sync(),
      connection: () => (phone.isOnline = dice.chance(0.7)),
      stray: () => this.strayRequests.splice(dice.between(0, this.strayRequests.length), 1)[0]?.(),
      crash: () => (phone.writesLeft = dice.between(1, 5)),
      fill: () => (phone.isFull = dice.chance(0.5)),
      switch: () =>
        phone.open(
          this.accounts[phone.launch.account === this.accounts[0] && dice.chance(0.4) ? 1 : 0] as Account,
        ),
      skew: () => (phone.clockSkew = dice.between(-2 * DAY_MS, 2 * DAY_MS)),
      nextDay: () => (this.clock += DAY_MS),
      gap: () => this.skipPastTheBin(),
    };
    await happenings[event]();
    for (const crashed of this.phones.filter((each) => each.hasCrashed))
      await crashed.open(crashed.launch.account);
  }

  /** Life goes on while a reply is on its way, on the waiting phone too. */
  async meanwhile(): Promise<void> {
    const phone = this.dice.pick(this.phones.filter((each) => !each.hasCrashed));
    if (phone) await this.act(phone, this);
    if (phone && this.dice.chance(0.5)) await phone.sync();
  }

  /** Ends the faults and lifts the limits. What was still on its way arrives. */
  async calm(): Promise<void> {
    this.isStormy = false;
    for (const { id } of this.accounts)
      await this.server.app.db.update(users).set({ isPremium: true }).where(eq(users.id, id));
    for (const phone of this.phones) {
      Object.assign(phone, { isOnline: true, isFull: false, writesLeft: Infinity });
      await phone.sync();
    }
    for (const request of this.strayRequests) await request();
  }

  async end(): Promise<void> {
    for (const { id } of this.accounts) await this.server.app.db.delete(users).where(eq(users.id, id));
  }

  private async skipPastTheBin(): Promise<void> {
    const { db, settings } = this.server.app;
    this.clock += 35 * DAY_MS;
    const now = new Date(Date.now() + ++this.gaps * 35 * DAY_MS);
    for (const { id, ledger } of this.accounts) {
      await purgeAccount(db, settings, id, now);
      ledger.emptyBin();
    }
  }

  private async addAccount(): Promise<Account> {
    const id = this.dice.id();
    const { db } = this.server.app;
    await db.insert(users).values({ id, email: `${id}@example.com`, passwordHash: '' });
    const account = { id, call: this.server.callerWith(await openSession(db, id)), ledger: new Ledger() };
    this.accounts.push(account);
    return account;
  }
}
