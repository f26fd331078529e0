import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal, Share } from 'react-native';

import { systemAlerts } from '@/services/device/alerts';
import { localMessages, pushChannel } from '@/services/push/pushChannel';
import { remember, useCache } from '@/stores/cache';

import { centre, scheduleNotificationAsync } from './support/notifications';
import { coldStart, fill, lacks, openAs, sees, serverForEachTest, tap } from './support/phone';
import { PASSWORD } from '../../server/test/support/client';

const current = serverForEachTest();
const storedCache = async () => (await AsyncStorage.getItem('cache')) ?? '';

test('after a cold start with no server, lists and opened tenders show, and writes wait for it', async () => {
  const { server } = current;
  const buyer = await server.buyer();
  await server.publish(buyer);
  await openAs(buyer);
  await tap(/Steel tube/);
  await waitFor(async () => expect(await storedCache()).toContain('/history'));
  await server.stop();

  await coldStart();
  await sees('Offline');
  await tap(/Steel tube/);
  await sees('Gate 2, Leeds');
  await tap('Cancel');
  await tap('Cancel tender');
  await sees('You are offline');

  await server.start();
  await lacks('offline');
  await tap('Cancel tender');
  await sees('Cancelled');
});

test('the saved cache stays within what Android can read back, and keeps the newest', async () => {
  await openAs(await current.server.buyer());
  await sees('No tenders yet');
  for (let index = 0; index < 300; index++) act(() => remember(`/filler/${index}`, { text: '钢'.repeat(10_000) }));
  await waitFor(async () => expect(await storedCache()).toContain('/filler/299'));
  expect(Buffer.byteLength(await storedCache())).toBeLessThan(2_000_000);
});

test.each(['http://tenders.example.com', 'http://127.0.0.1.example.com', 'http://localhost@example.com', ''])(
  'the address %j is refused before any call',
  async (address) => {
    process.env.EXPO_PUBLIC_API_URL = address;
    await openAs(null);
    expect(await sees('EXPO_PUBLIC_API_URL')).toHaveLength(1);
  },
);

test('a notification raises a banner whose tap opens the tender and marks it read', async () => {
  const { server } = current;
  const buyer = await server.buyer();
  const tender = await server.publish(buyer);
  centre.isAllowed = true;
  await openAs(buyer);
  await sees('0 bids');
  await server.bid(await server.supplier(), tender);
  await sees('1 sealed bid');
  await waitFor(() =>
    expect(centre.alerts).toMatchObject([{ text: expect.stringContaining('A sealed bid arrived'), hasBanner: true }]),
  );

  act(() => centre.tap(centre.alerts[0]));
  await sees('History');
  await waitFor(async () => expect(await buyer.all('/notifications')).toMatchObject([{ read: true }]));
  expect(await pushChannel.getToken()).toBeNull();
});

test('a buyer turns alerts on from her tender, and one that starts the app opens that tender, once', async () => {
  const { server } = current;
  const buyer = await server.buyer();
  const tender = await server.publish(buyer);
  await openAs(buyer, `/tenders/${tender.id}`);
  await tap('Turn on alerts');
  await lacks('Turn on alerts');
  await server.bid(await server.supplier(), tender);
  await waitFor(() => expect(centre.alerts).toHaveLength(1));

  const [alert] = centre.alerts;
  await cleanupAsync();
  centre.tap(alert);
  await coldStart();
  await sees('History');
  await waitFor(async () => expect(await buyer.all('/notifications')).toMatchObject([{ read: true }]));
  await coldStart();
  await sees('Steel tube');
  expect(screen.queryByText('History')).toBeNull();
});

test('a phone that was never asked is not called refused, and is asked only by a tap after a bid', async () => {
  const { server } = current;
  const supplier = await server.supplier();
  const tender = await server.publish(await server.buyer());
  expect(await systemAlerts.permission()).toBe('unasked');
  await openAs(supplier, `/tenders/${tender.id}`);
  await sees('History');
  expect(screen.queryByText('Turn on alerts')).toBeNull();
  await tap('Bid');
  await fill({ 'Price in EUR': '1500', 'Delivery days': '10' });
  await tap('Send bid');
  await sees('Turn on alerts');
  expect(centre.prompts).toBe(0);

  centre.userAgrees = false;
  await tap('Turn on alerts');
  await lacks('Turn on alerts');
  expect([centre.prompts, await systemAlerts.permission()]).toEqual([1, 'refused']);
});

test("the alert of a buyer's message opens its thread, where the supplier answers", async () => {
  const { server } = current;
  const buyer = await server.buyer();
  const { suppliers, bids } = await server.opened(buyer, [{}]);
  const thread = `/bids/${bids[0].id}/messages`;
  centre.isAllowed = true;
  await openAs(suppliers[0], `/tenders/${bids[0].tenderId}`);
  await sees('Bidding has ended');
  await buyer.post(thread, { text: 'Is that for the year?' });
  await sees('It is your turn');
  const isMessage = ({ text }) => text.includes('The buyer wrote');
  await waitFor(() => expect(centre.alerts.some(isMessage)).toBe(true));

  act(() => centre.tap(centre.alerts.find(isMessage)));
  await sees('Is that for the year?');
  await fill({ Message: 'For one month.' });
  await tap('Send message');
  await waitFor(async () => expect((await buyer.all(thread)).at(-1).text).toBe('For one month.'));
});

test('fifty notifications that arrive together make one refresh', async () => {
  await openAs(await current.server.buyer());
  await sees('No tenders yet');
  const before = useCache.getState().revision;
  await act(async () => {
    for (let id = 0; id < 50; id++) localMessages.emit('message', { id: `${id}`, message: 'News', tenderId: 'none' });
  });
  expect(useCache.getState().revision).toBe(before + 1);
});

test('with permission refused, Settings shows the hint and no alert is raised', async () => {
  centre.userAgrees = false;
  scheduleNotificationAsync.mockClear();
  await openAs(await current.server.supplier(), '/profile');
  fireEvent(await screen.findByLabelText('Push alerts'), 'valueChange', true);
  await sees('Notifications still appear in the app');
  await act(async () => localMessages.emit('message', { id: 'by-hand', message: 'News', tenderId: 'none' }));
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("an invite link goes out by the share sheet and opens the app, and the device's back closes a dialog", async () => {
  const { server } = current;
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer, { visibility: 'closed' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openAs(buyer, `/tenders/${tender.id}/invite`);
  await tap('Invite by link');
  await fill({ 'Who is it for?': 'The mill' });
  await tap('Make link');
  await tap('Share');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await lacks('Link for The mill');

  await openAs(null, share.mock.lastCall[0].message.split('/app').at(-1));
  await sees('You are invited to bid');
  await tap('Sign in');
  await fill({ Email: supplier.user.email, Password: PASSWORD });
  await tap('Sign in');
  await sees('Next: send a sealed bid');
});

test('a tendermanagement:// link waits for the sign-in, and another moves the running app', async () => {
  const { server } = current;
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const open = await server.publish(buyer);
  const closed = await server.publish(buyer, { title: 'Copper wire', visibility: 'closed' });
  const { token } = await buyer.post(`/tenders/${closed.id}/invite-links`, { label: 'The mill' });
  await coldStart(`tendermanagement://app/tenders/${open.id}`);
  await fill({ Email: supplier.user.email, Password: PASSWORD });
  await tap('Sign in');
  await sees('Gate 2, Leeds');

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: `tendermanagement://app/join#${token}` }));
  await sees('Copper wire');
});
