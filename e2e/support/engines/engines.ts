// All that differs between the browsers that are driven through WebDriver.
import { resolve } from 'node:path';

import { Key } from 'selenium-webdriver';
import browsingContext from 'selenium-webdriver/bidi/browsingContext.js';

/** Keeps Firefox from calling its maker's servers. */
const quietFirefox = {
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'browser.newtabpage.enabled': false,
  'browser.region.network.url': '',
  'browser.safebrowsing.update.enabled': false,
  'browser.topsites.contile.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.usage.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'extensions.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disablePrefetch': true,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
};

const firefox = {
  name: 'Firefox',
  driver: resolve('.cache/geckodriver/bin/geckodriver'),
  args: ['--websocket-port=0'],
  // Without this, a released Firefox ignores `services.settings.server`.
  env: { MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
  capabilities: {
    browserName: 'firefox',
    webSocketUrl: true,
    // Its viewer for JSON has no access to the origin's storage, which `signInAs` clears from there.
    'moz:firefoxOptions': {
      binary: '/usr/bin/firefox-esr',
      prefs: { ...quietFirefox, 'devtools.jsonview.enabled': false },
    },
  },
  nextDatePart: '',
  /** Its window cannot be as narrow as a phone, but the page inside it can. */
  async setViewport(driver, { width, height }) {
    const tab = await browsingContext(driver, { browsingContextId: await driver.getWindowHandle() });
    await tab.setViewport(width, height);
  },
};

const webKit = {
  name: 'WebKit',
  driver: 'WebKitWebDriver',
  args: [],
  // At its usual size, the toolbar keeps the window wider than a phone.
  files: { '.config/gtk-3.0/gtk.css': 'button, entry, label { min-width: 0; padding: 0; margin: 0; font-size: 4px; }' },
  capabilities: { browserName: 'MiniBrowser' },
  // Its date field does not move on by itself when a part is full.
  nextDatePart: Key.ARROW_RIGHT,
  async setViewport(driver, { width, height }) {
    const toolbar = await driver.executeScript(() => outerHeight - innerHeight);
    await driver
      .manage()
      .window()
      .setRect({ width, height: height + toolbar });
  },
};

export const engines = [firefox, webKit];
