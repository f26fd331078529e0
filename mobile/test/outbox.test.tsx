import fc from 'fast-check';

import { Failure } from '@/utils/failure';

import { FIELDS, Server, Tab } from './support/outboxWorld';

const ACCOUNTS = ['ann', 'bob'];

/** Lets every promise run that does not wait for the network. */
const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Two browsers with two tabs each, and a record of what their users did, to judge the app by. */
class Run {
  network = [];
  /** Requests that the app has given up on, and that may still arrive. */
  stalled = [];
  browsers = [0, 1].map(() => ({
    disk: new Map(),
    account: ACCOUNTS[0],
    /** Each value that its user has typed, or has had before them. */
    typed: new Set(),
    seen: new Set(),
    /** The typed values that are not on the server, and that the user has not given up. */
    owed: new Set(),
  }));
  count = 0;

  server = new Server(({ browser, account, before, data }) => {
    for (const [name, value] of Object.entries(data)) {
      expect(value).toMatch(new RegExp(`^${account} `));
      expect([...browser.typed]).toContain(`${name}: ${value}`);
      expect([...browser.seen]).toContain(before[name]);
      browser.owed.delete(value);
    }
  });

  tabs = [0, 0, 1, 1].map((index) => new Tab(this.browsers[index], this.server, this.network));
  tabsOf = (browser) => this.tabs.filter((tab) => tab.browser === browser);

  typeInto(tab, name, value) {
    const { typed, seen, owed } = tab.browser;
    const shown = tab.form.values[name];
    seen.add(shown).add(value);
    typed.add(`${name}: ${value}`);
    owed.delete(shown);
    tab.type(name, value);
  }

  type(tab, pick) {
    const value = `${tab.account} ${++this.count}`;
    this.typeInto(tab, FIELDS[pick % FIELDS.length], value);
    tab.browser.owed.add(value);
  }

  typeBack(tab, pick) {
    const name = FIELDS[pick % FIELDS.length];
    if (!tab.form.clashes.some((clash) => clash.name === name)) this.typeInto(tab, name, tab.bid.fields[name]);
  }

  choose(tab, pick) {
    const [clash] = tab.form.clashes;
    if (!clash) return;
    const side = pick % 2 === 0 ? 'mine' : 'theirs';
    tab.browser.seen.add(clash.theirs);
    tab.browser.owed.delete(side === 'mine' ? clash.theirs : clash.mine);
    tab.choose(clash, side);
  }

  send = (tab) => void tab.send();
  refresh = (tab) => tab.refresh();
  hear = (tab) => tab.storage.hear();
  check = (tab) => void tab.outbox.writer.check();
  retry = (tab) => tab.attempts.slice(-1).forEach(({ id }) => tab.outbox.writer.dispatch({ type: 'retried', id }));
  fillOrFree = ({ browser }) => (browser.isFull = !browser.isFull);

  takeFrom = (calls, pick) => calls.splice(pick % (calls.length || 1), 1);

  answer(_tab, pick) {
    for (const call of this.takeFrom(this.network, pick)) call.reply(this.server.write(call));
  }

  loseAnswer(_tab, pick) {
    for (const call of this.takeFrom(this.network, pick)) {
      this.server.write(call);
      call.reply(new Failure('timeout', 'No answer.'));
    }
  }

  stall(_tab, pick) {
    for (const call of this.takeFrom(this.network, pick)) {
      this.stalled.push(call);
      call.reply(new Failure('timeout', 'No answer.'));
    }
  }

  arriveLate(_tab, pick) {
    for (const call of this.takeFrom(this.stalled, pick)) this.server.write(call);
  }

  async restart(tab) {
    const { browser } = tab;
    // The one loss that is allowed: the tab had said that the device could not keep it.
    if (tab.saysUnkept) for (const value of tab.typedValues) browser.owed.delete(value);
    tab.outbox.close();
    const started = new Tab(browser, this.server, this.network);
    this.tabs[this.tabs.indexOf(tab)] = started;
    await started.open();
  }

  /** The session is lost, and the same account signs in again, or another does. */
  async signIn({ browser }, pick) {
    const account = ACCOUNTS[pick % ACCOUNTS.length];
    if (account !== browser.account) browser.owed.clear();
    browser.account = account;
    for (const tab of this.tabsOf(browser)) tab.outbox.close();
    for (const tab of this.tabsOf(browser)) await tab.open();
  }

  expectNothingLostOrLeaked() {
    for (const browser of this.browsers) {
      const tabs = this.tabsOf(browser);
      const stored = [...browser.disk].flat().join();
      const inTabs = tabs.flatMap((tab) => (tab.saysUnkept ? tab.typedValues : []));
      expect([...browser.owed].filter((value) => !stored.includes(`"${value}"`) && !inTabs.includes(value))).toEqual(
        [],
      );

      const other = ACCOUNTS.find((account) => account !== browser.account);
      expect(stored + JSON.stringify(tabs.map(({ form, attempts }) => [form, attempts]))).not.toContain(other);
    }
  }

  /** On a good line, the user keeps their own side of each clash and sends: the server then holds what the form showed. */
  async expectToGetThrough(tab) {
    const drain = async () => {
      for (await settle(); this.network.length > 0; await settle()) this.answer(tab, 0);
    };
    tab.browser.isFull = false;
    await drain();
    tab.storage.hear();
    this.check(tab);
    await drain();
    tab.refresh();
    while (tab.form.clashes.length > 0) this.choose(tab, 0);
    const { values } = tab.form;
    this.send(tab);
    await drain();
    while (this.stalled.length > 0) this.arriveLate(tab, 0);
    expect(this.server.bidOf(tab.account).fields).toEqual(values);
    expect(tab.typedValues).toEqual([]);
  }
}

const weights = {
  type: 8,
  typeBack: 2,
  send: 6,
  answer: 4,
  loseAnswer: 3,
  stall: 2,
  arriveLate: 2,
  refresh: 3,
  hear: 3,
  choose: 3,
  check: 2,
  retry: 2,
  restart: 2,
  fillOrFree: 1,
  signIn: 1,
};
const actions = Object.entries(weights).map(([action, weight]) => ({ weight, arbitrary: fc.constant(action) }));
const steps = fc.array(fc.tuple(fc.oneof(...actions), fc.nat(3), fc.nat(3)), { maxLength: 60, size: 'max' });

test('over tabs, devices, restarts and lost answers, nothing typed is lost, nothing unchanged is sent, nothing unseen is overwritten, and no account reads another’s', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (taken) => {
      const run = new Run();
      for (const tab of run.tabs) await tab.open();
      for (const [action, tab, pick] of taken) {
        await run[action](run.tabs[tab], pick);
        await settle();
        run.expectNothingLostOrLeaked();
      }
      await run.expectToGetThrough(run.tabs[0]);
    }),
    { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 200) },
  );
});
