import { expect } from '@playwright/test';

import { PASSWORD } from '../../server/test/support/client';

/** One person's browser, driven in the words of the screens. An open dialog takes every action. */
export class App {
  constructor(
    public page,
    public server,
  ) {}

  get front() {
    return this.page.locator('[role="dialog"], body:not(:has([role="dialog"]))');
  }

  goTo = (path) => this.page.goto(`${this.server.url}/app${path}`);
  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  field = (name) => this.page.getByRole('textbox', { name, exact: typeof name === 'string' });
  tab = (name) => this.page.getByRole('tab', { name }).click();
  search = (words) => this.page.getByRole('searchbox').last().fill(words);
  tick = (name) => this.front.getByRole('checkbox', { name }).click();
  choose = (name) => this.page.getByRole('radio', { name }).click();
  tap = (name) => this.front.getByRole('button', { name, exact: typeof name === 'string' }).click();

  /** Text on the screen in view. Tabs that were left stay in the page, hidden only from assistive technology. */
  text = (text) =>
    this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  lacks = (text) => expect(this.text(text)).toHaveCount(0);

  /** Gives a function that tells how many taps there have been since. Going into a text field is not one. */
  async countTaps() {
    await this.page.evaluate(() => {
      window.taps = 0;
      addEventListener('pointerdown', () => window.taps++, true);
    });
    return () => this.page.evaluate(() => window.taps);
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async paste(label, text) {
    await this.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await this.field(label).click();
    await this.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await this.page.keyboard.press('ControlOrMeta+V');
  }

  async select(label, choice) {
    await this.tap(new RegExp(`^${label}`));
    await this.search(choice);
    await this.choose(choice);
  }

  async attach(files, from = 'Attach a document') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(from)]);
    await chooser.setFiles(
      Object.entries(files).map(([name, buffer]) => ({
        name,
        buffer,
        mimeType: /\.(png|webp)$/.test(name) ? `image/${name.split('.').at(-1)}` : 'application/octet-stream',
      })),
    );
  }

  async download(buttonName) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(buttonName)]);
    return {
      name: download.suggestedFilename(),
      bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
    };
  }

  /** The text of the page that goes to the print dialog, which is the device's own. */
  async print(buttonName) {
    await this.page.evaluate(() => {
      window.printed = undefined;
      const catchPrint = ({ target }) =>
        (target.contentWindow.print = () => (window.printed = target.contentDocument.body.textContent));
      document.addEventListener('load', (event) => event.target.contentWindow && catchPrint(event), true);
    });
    await this.tap(buttonName);
    await expect.poll(() => this.page.evaluate(() => window.printed)).toBeDefined();
    return this.page.evaluate(() => window.printed);
  }

  async signIn(email, password = PASSWORD) {
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign in');
  }

  async typeSignUp(orgName, email) {
    await this.fill({ 'Organisation name': orgName, City: 'Leeds', Email: email, Password: PASSWORD });
    await this.tap(/^Categories/);
    // An invite link has ticked it already.
    await this.front.getByRole('checkbox', { name: 'Metals' }).check();
    await this.tap('Done');
  }

  async fillSignUp(orgName, email) {
    await this.typeSignUp(orgName, email);
    await this.tap('Create account');
  }

  async signUp(role, orgName, email) {
    await this.tap('Sign up');
    await this.choose(role);
    await this.fillSignUp(orgName, email);
  }

  /** For a browser in UTC. */
  setDeadline = (hoursAhead, label = 'Deadline') =>
    this.page.getByLabel(label, { exact: true }).fill(this.server.inHours(hoursAhead).slice(0, 16));

  async fillTender(title, hoursAhead = 3) {
    await this.fill({
      Title: title,
      Description: 'Welded square tube in six-metre lengths.',
      Quantity: '40',
      Unit: 't',
      'Delivery place': 'Gate 2, Leeds',
    });
    await this.select('Category', 'Metals');
    await this.setDeadline(hoursAhead);
  }

  async fillBid(price, days) {
    await this.field(/^Price in/).fill(price);
    await this.fill({ 'Delivery days': days });
  }

  async bid(price, days) {
    await this.tap('Bid');
    await this.fillBid(price, days);
    await this.tap('Send bid');
    await this.sees('Your bid was received');
  }

  get rows() {
    return this.page
      .getByRole('table')
      .getByRole('row')
      .filter({ has: this.page.getByRole('cell') });
  }
}
