// Every screen, with long and non-Latin text. SCREENSHOTS names a folder to save a picture of each in.
import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';
import { runCli } from '../server/test/support/launch';

const TITLE = 'Feuerverzinkte Rechteckhohlprofile 钢管采购 для нового склада, '.repeat(2).slice(0, 118);
const NAME = 'Rheinische Stahlhandelsgesellschaft 上海宝山钢铁 Ελληνικά mbH & Co. KG';

async function scene(server) {
  const [buyer, supplier] = [
    await server.buyer({ orgName: NAME }),
    await server.supplier({ orgName: NAME, categories: ['Metals', 'Building materials', 'Logistics'] }),
  ];
  const review = await server.reviewed(buyer, supplier, { stars: 4, comment: TITLE }, { onTime: true });
  const awarded = await server.awarded(buyer, supplier);
  const completed = await server.completed(buyer, supplier);
  const { tender: opened, bids } = await server.opened(
    buyer,
    [{ orgName: NAME, price: 999_999_999_999.99, note: TITLE }, { price: 900, validityDays: 2 }, {}],
    { title: TITLE, budget: 2000 },
  );
  await buyer.post(`/bids/${bids[0].id}/messages`, { text: TITLE });
  const line = { description: TITLE, quantity: 1234.5678, unit: NAME, section: TITLE };
  const { tender: priced } = await server.listOpened(
    buyer,
    [line, line],
    [
      [1, 20],
      [2, null],
      [3, 0.5],
    ],
  );
  const running = await server.publish(buyer, {
    title: TITLE,
    deliveryPlace: TITLE,
    requirements: ['must_have', 'question'].map((kind) => ({ text: TITLE, kind })),
  });
  await buyer.upload('tender', running.id, `${'Zeichnung_'.repeat(8)}报价.pdf`, pdf());
  await server.invite(buyer, running, supplier);
  const answers = running.requirements.map(({ id }) => ({ requirementId: id, met: false, text: TITLE }));
  await server.bid(supplier, running, { note: TITLE, answers });
  await supplier.post(`/tenders/${running.id}/questions`, { text: TITLE });
  const { token } = await buyer.post(`/tenders/${running.id}/invite-links`, { label: NAME });
  const book = await buyer.post('/contacts', {
    contacts: [NAME, 'شركة الخليج للحديد'].map((name, index) => ({
      name,
      email: `${'verkauf'.repeat(8)}${index}@stahl.example`,
      note: TITLE,
    })),
  });
  await buyer.post(`/tenders/${running.id}/invite-contacts`, { contactIds: [book.items[0].id] });
  const offer = { price: 1400, deliveryDays: 10, validityDays: 30, answers };
  const quote = await buyer.post(`/tenders/${running.id}/quotes`, { supplierName: NAME, ...offer });
  const listed = await server.listed(buyer, [
    { description: TITLE, quantity: 1234.5678, unit: NAME, code: NAME, section: TITLE },
  ]);
  const draft = await server.draft(buyer, { title: TITLE, deliveryPlace: TITLE });
  const reset = runCli(['reset-link', supplier.user.email], { DATA_DIR: server.dataDir }).stdout.trim().split('#')[1];

  // Each screen: its address, text that shows that it has loaded, and buttons that open its dialogs.
  return [
    [
      null,
      [
        ['/', 'Fair prices'],
        ['/sign-in', 'Lost your password'],
        ['/sign-up', 'One account holds', /^Categories/],
        [`/join#${token}`, 'Sign up to bid', 'Decline to bid'],
        [`/sign-up#${token}`, 'the tender opens next'],
        [`/reset#${reset}`, 'Choose a new'],
      ],
    ],
    [
      buyer,
      [
        ['/awards', 'By supplier'],
        ['/tenders', '1 sealed'],
        ['/tenders/new', 'What you need', /^Currency/, 'Add a requirement'],
        [`/tenders/${running.id}`, 'Not sent', 'Extend', 'Cancel', 'Answer'],
        [`/tenders/${running.id}/quote/${quote.id}`, 'No supplier sees this quote'],
        [`/tenders/${running.id}/edit`, 'The terms are locked', 'Post a notice'],
        [
          `/tenders/${running.id}/invite`,
          'Suggested for',
          'Paste a list',
          'Add one',
          /^Edit Rhein/,
          'Invite by link',
          /same suppliers/,
        ],
        [`/tenders/${opened.id}/compare`, 'Lowest first', /^Award to Rhein/, 'Ask for final offers'],
        [`/tenders/${opened.id}/compare/${bids.map(({ id }) => id).join()}`, 'Best of these'],
        [`/tenders/${opened.id}/bids/${bids[0].id}`, 'Fingerprint'],
        [`/tenders/${opened.id}/bids/${bids[0].id}/messages`, 'never changes the bid'],
        [`/tenders/${priced.id}/prices`, 'Unit price over', /^Item 1 from.*Lowest/],
        [`/tenders/${awarded.id}`, 'will not deliver', 'The award fell through'],
        [`/tenders/${review.tenderId}`, 'Your review'],
        [`/tenders/${completed.id}/review`, 'public and final'],
        [`/tenders/${listed.id}/edit`, '1,234.5678', 'Edit item 1', 'Paste cells'],
        [`/tenders/${listed.id}/items`, '1,234.5678'],
        [`/tenders/${draft.id}/preview`, 'This is a preview'],
        ['/suppliers', 'No reviews'],
        ['/suppliers?list=mine', '@stahl.example'],
        [`/suppliers/${supplier.id}`, 'Very good'],
        ['/notifications', 'Mark all read'],
        ['/profile', 'Push alerts', 'Request data deletion'],
        ['/profile/edit', 'Description'],
        ['/profile/password', 'Current password'],
      ],
    ],
    [
      supplier,
      [
        ['/browse', 'Bid sent'],
        ['/bids', '10 days'],
        [`/tenders/${running.id}`, 'Private until', 'Receipts', 'Ask a question'],
        [`/tenders/${running.id}/bid`, 'Who sees what'],
      ],
    ],
  ];
}

async function mailScene(server) {
  const [buyer, supplier] = [await server.buyer({ orgName: NAME }), await server.supplier({ orgName: NAME })];
  const { token } = await server.mail.next(buyer.user.email);
  const listed = await server.listed(buyer, 3);
  await buyer.post(`/tenders/${listed.id}/notices`, { text: TITLE });
  const link = await buyer.post(`/tenders/${listed.id}/invite-links`, { label: NAME });
  await server.stranger.post('/invite-links/decline', { token: link.token });
  return [
    [
      null,
      [
        ['/sign-in', 'Forgot password', 'Forgot password'],
        [`/confirm#${token}`, 'Your address is confirmed'],
        ['/stop', 'Stop the mail'],
      ],
    ],
    [
      supplier,
      [
        ['/profile', 'Confirm your address'],
        [`/join#${link.token}`, 'You declined'],
      ],
    ],
  ];
}

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`);
}

/** Text that reaches past the window's edge, outside anything that scrolls sideways. */
function overflowingText() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text))
    .map((text) => text.textContent);
}

/** As a phone's large type does: the text grows, and the screen does not. */
function enlargeText() {
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style?.getPropertyValue(property);
      if (value?.endsWith('px')) rule.style.setProperty(property, `${parseFloat(value) * 1.4}px`);
    }
  }
}

async function checkScreens(visits, open, { name, width, largeType }) {
  let count = 0;
  for (const [account, screens] of visits) {
    const app = await open(account, '/', { viewport: { width, height: 844 } });
    const check = async (what) => {
      // Asked again while it finds any, as the unread mark has too little contrast while it fades in.
      await expect.poll(() => seriousFaults(app.page), { message: what }).toEqual([]);
      expect.soft(await app.page.evaluate(overflowingText), what).toEqual([]);
      if (process.env.SCREENSHOTS)
        await app.page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name}-${String(++count).padStart(2, '0')}.png`,
        });
    };
    for (const [path, loaded, ...dialogs] of screens) {
      await app.goTo(path);
      await app.sees(loaded);
      if (largeType) await app.page.evaluate(enlargeText);
      await check(path);
      for (const button of dialogs) {
        await app.tap(button);
        await expect(app.page.getByRole('dialog')).toBeVisible();
        await check(`${path} ${button}`);
        await app.page.keyboard.press('Escape');
      }
    }
  }
}

for (const [width, largeType] of [[390], [768], [1440], [360, true], [1024, true]]) {
  const name = `${width}${largeType ? '-large' : ''}`;
  test(`every screen fits and has no serious accessibility fault at ${name}`, async ({ server, open }) => {
    test.slow();
    await checkScreens(await scene(server), open, { name, width, largeType });
  });

  test.describe('with mail on', () => {
    test.use({ mailOn: true });
    test(`the further screens fit and have no serious accessibility fault at ${name}`, async ({ server, open }) => {
      await checkScreens(await mailScene(server), open, { name: `${name}-mail`, width, largeType });
    });
  });
}
