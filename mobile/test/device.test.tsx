import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Modal, Share } from 'react-native';

import { localMessages, pushChannel } from '@/services/push/pushChannel';
import { remember, useCache } from '@/stores/cache';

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

test('a notification raises an alert whose tap opens the tender and marks it read', async () => {
  const { server } = current;
  const buyer = await server.buyer();
  const tender = await server.publish(buyer);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await openAs(buyer);
  await sees('0 bids');
  await server.bid(await server.supplier(), tender);
  await sees('1 sealed bid');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.body).toContain('A sealed bid arrived');
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }));
  await sees('History');
  await waitFor(async () => expect(await buyer.all('/notifications')).toMatchObject([{ read: true }]));
  expect(await pushChannel.getToken()).toBeNull();
});

test("the alert of a buyer's message opens its thread, where the supplier answers", async () => {
  const { server } = current;
  const buyer = await server.buyer();
  const { suppliers, bids } = await server.opened(buyer, [{}]);
  const thread = `/bids/${bids[0].id}/messages`;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await openAs(suppliers[0], `/tenders/${bids[0].tenderId}`);
  await sees('Bidding has ended');
  await buyer.post(thread, { text: 'Is that for the year?' });
  await sees('It is your turn');
  const alerts = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  const isMessage = ({ content }) => content.body.includes('The buyer wrote');
  await waitFor(() => expect(alerts().some(isMessage)).toBe(true));

  const request = alerts().find(isMessage);
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }));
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
  const refused = { granted: false, status: 'denied' };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });
  Notifications.requestPermissionsAsync.mockResolvedValue(refused);
  Notifications.scheduleNotificationAsync.mockClear();
  await openAs(await current.server.supplier(), '/profile');
  fireEvent(await screen.findByLabelText('Push alerts'), 'valueChange', true);
  await sees('Notifications still appear in the app');
  await act(async () => localMessages.emit('message', { id: 'by-hand', message: 'News', tenderId: 'none' }));
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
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
