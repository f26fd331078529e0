import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';
import { By } from 'selenium-webdriver';

import { PASSWORD } from '../../../server/test/support/client';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1440, height: 900 };

const [BUTTONS, FIELDS] = ['button, [role="button"]', 'input, textarea'];

/** WebDriver waits for nothing, so an action is tried until its element is there and takes it. */
const eventually = (action) => expect(action).toPass({ timeout: 60_000 });
const matches = (text, wanted) => (typeof wanted === 'string' ? text === wanted : wanted.test(text));

/** What `App` is to Playwright's page, for a browser that is driven through WebDriver. */
export class DrivenApp {
  constructor(
    public driver,
    public engine,
    public server,
  ) {}

  goTo = (path) => this.driver.get(`${this.server.url}/app${path}`);

  async resize(size) {
    await this.engine.setViewport(this.driver, size);
    await expect.poll(() => this.driver.executeScript(() => innerWidth)).toBe(size.width);
  }

  /** Screens that were left stay in the page, hidden from assistive technology. */
  inView = (kind) => this.driver.findElements(By.css(`:is(${kind}):not([aria-hidden="true"] *)`));

  /** The enabled control with this accessible name, as the browser itself computes it. */
  async named(kind, name) {
    const names = [];
    for (const element of await this.inView(`:is(${kind}):not(:disabled, [aria-disabled="true"])`)) {
      names.push(await element.getAccessibleName());
      if (!matches(names.at(-1), name)) continue;
      // WebKit's driver does not scroll to a control that lies under a screen's footer.
      await this.driver.executeScript((control) => control.scrollIntoView({ block: 'center' }), element);
      return element;
    }
    throw new Error(`Nothing is named ${name}. There are: ${names.join(' | ')}`);
  }

  tap = (name) => eventually(async () => (await this.named(BUTTONS, name)).click());
  type = (name, ...keys) => eventually(async () => (await this.named(FIELDS, name)).sendKeys(...keys));

  async fill(values) {
    for (const [name, text] of Object.entries(values)) await this.type(name, text);
  }

  text = () => this.driver.executeScript(() => document.body.innerText);

  async sees(...texts) {
    for (const text of texts) await expect.poll(this.text).toMatch(text);
  }

  seesRows = (...patterns) =>
    eventually(async () => {
      const rows = await this.inView('[role="row"]:has([role="cell"])');
      const texts = await this.driver.executeScript((...found) => found.map((row) => row.textContent), ...rows);
      expect(texts).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
    });

  /** A driven browser dismisses the file dialog. The app is kept from hearing that, and its input is given the file. */
  async attach(name, bytes) {
    const path = test.info().outputPath(name);
    writeFileSync(path, bytes);
    await this.driver.executeScript(() =>
      addEventListener('cancel', (event) => event.stopPropagation(), { capture: true }),
    );
    await this.tap('Attach a document');
    await eventually(() => this.driver.findElement(By.css('input[type="file"]')).sendKeys(path));
  }

  /** Starts from a browser that knows nobody. */
  async signInAs({ user }) {
    await this.driver.get(`${this.server.url}/health`);
    await this.driver.executeScript(() => localStorage.clear());
    await this.goTo('/sign-in');
    await this.fill({ Email: user.email, Password: PASSWORD });
    await this.tap('Sign in');
  }

  async picture(name) {
    const folder = process.env.SCREENSHOTS ?? test.info().outputDir;
    await this.driver.executeScript(() => document.fonts.ready.then(() => null));
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, `${this.engine.name}-${name}.png`), await this.driver.takeScreenshot(), 'base64');
  }
}
