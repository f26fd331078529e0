// Browsers, tabs, a network and a versioned server, all in memory, around the app's real outbox.
import { sendOver } from '@/services/core/drafts';
import { createOutbox } from '@/services/core/outbox';
import { Failure } from '@/utils/failure';
import { only } from '@/utils/fieldRules';

export const FIELDS = ['price', 'note', 'lines.a', 'lines.b'];
const DRAFT = 'bid 1';
const RULES = { isEdit: true };

const refusal = (code) => new Failure('refused', code, { code, message: code });

/** Holds one bid for each account, and takes a write once for its key and only on top of the version that it names. */
export class Server {
  bids = new Map();
  bodies = new Map();

  constructor(onWrite) {
    this.onWrite = onWrite;
  }

  bidOf(account) {
    const first = { version: 1, fields: Object.fromEntries(FIELDS.map((name) => [name, `${account} first`])) };
    return this.bids.get(account) ?? first;
  }

  write({ browser, account, config: { data, headers } }) {
    const [key, body, bid] = [headers['Idempotency-Key'], JSON.stringify(data), this.bidOf(account)];
    if (this.bodies.has(key)) return this.bodies.get(key) === body ? bid : refusal('key_reused');
    if (headers['Replaces-Version'] !== bid.version) return refusal('changed_meanwhile');
    this.onWrite({ browser, account, before: bid.fields, data });
    this.bodies.set(key, body);
    this.bids.set(account, { version: bid.version + 1, fields: { ...bid.fields, ...data } });
    return this.bidOf(account);
  }
}

/** A tab's view of its browser's storage. It learns of other tabs' writes only when it is told to `hear`. */
function storageOf(browser) {
  const { disk } = browser;
  const [known, watchers] = [new Map(), new Set()];
  function catchUp(key) {
    if (disk.get(key) === known.get(key)) return;
    known.set(key, disk.get(key));
    for (const tell of watchers) tell(key, disk.get(key));
  }
  return {
    catchUp,
    hear: () => new Set([...known.keys(), ...disk.keys()]).forEach(catchUp),
    watch: (listener) => (watchers.add(listener), () => watchers.delete(listener)),
    async read(prefix) {
      const records = [...disk].filter(([key]) => key.startsWith(prefix));
      for (const [key, text] of records) known.set(key, text);
      return records;
    },
    async write(key, text) {
      if (browser.isFull && (text?.length ?? 0) > (disk.get(key)?.length ?? 0)) return false;
      if (text === undefined) disk.delete(key);
      else disk.set(key, text);
      known.set(key, text);
      return true;
    },
    async removeWhere(isUnwanted) {
      for (const key of disk.keys()) if (isUnwanted(key)) disk.delete(key);
    },
  };
}

/** One tab with the bid's form open. A write waits in `network` until the test decides its fate. */
export class Tab {
  constructor(browser, server, network) {
    Object.assign(this, { browser, server, storage: storageOf(browser) });
    this.outbox = createOutbox(this.storage, async (config) => {
      if (config.url === '/write-outcome') return { taken: server.bodies.has(config.headers['Idempotency-Key']) };
      const answer = await new Promise((reply) => network.push({ browser, account: this.account, config, reply }));
      if (answer instanceof Failure) throw answer;
      return answer;
    });
  }

  async open() {
    this.account = this.browser.account;
    this.refresh();
    await this.outbox.open(this.account);
  }

  refresh = () => (this.bid = this.server.bidOf(this.account));

  get form() {
    return this.outbox.drafts.reader(DRAFT, this.bid.fields, RULES)();
  }

  get attempts() {
    return this.outbox.writer.store.getState().attempts;
  }

  get saysUnkept() {
    return this.outbox.records.drafts.store.getState().unkept.size > 0;
  }

  /** All that the draft can still put before the user. */
  get typedValues() {
    const { changes = {} } = this.outbox.drafts.read(DRAFT).draft ?? {};
    return Object.values(changes).flatMap(({ to, rivals = [] }) => [to, ...rivals]);
  }

  type(name, value) {
    this.outbox.drafts.edit(DRAFT, this.bid.fields, [{ name, shown: this.form.values[name], value }]);
  }

  choose(clash, side) {
    this.outbox.drafts.choose(DRAFT, this.bid.fields, [clash], side);
  }

  /** Resolves once the server is known to hold the draft, or known not to. */
  async send() {
    const { drafts, writer } = this.outbox;
    const { account } = this;
    const write = { name: 'Your bid', method: 'PATCH', url: '/bids/1', drafts: [drafts.forSending(DRAFT)] };
    const basisOf = ({ fields, version }) => ({
      held: fields,
      rules: RULES,
      send: ({ values, changed }) => writer.send({ ...write, data: only(values, changed), replaces: version }),
    });
    try {
      await sendOver(drafts.read(DRAFT), basisOf(this.bid), async () =>
        account === this.account ? basisOf(this.refresh()) : undefined,
      );
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
    }
    this.refresh();
  }
}
