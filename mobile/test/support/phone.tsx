import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, cleanupAsync, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Modal, Platform } from 'react-native';

import { App } from '@/App';
import { useCache } from '@/stores/cache';
import { useConnection } from '@/stores/connection';
import { endSession, startSession, useSession } from '@/stores/session';

import { launchServer } from '../../../server/test/support/launch';

/** A real server for each test of the file. */
export function serverForEachTest() {
  const current = { server: undefined };
  beforeEach(async () => {
    current.server = await launchServer();
    process.env.EXPO_PUBLIC_API_URL = current.server.url;
  });
  afterEach(async () => {
    await cleanupAsync();
    await endSession();
    await current.server.dispose();
  });
  return current;
}

/** Starts the app afresh, with only what the device has stored. */
export async function coldStart(link = null) {
  await cleanupAsync();
  useCache.setState({ answers: new Map() });
  useConnection.setState({ offline: false });
  useSession.setState({ session: null }, true);
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App />);
}

/** Opens the app at a path, signed in as `account`. */
export async function openAs(account, path = '') {
  await cleanupAsync();
  await (account ? startSession({ token: account.token, user: account.user }) : endSession());
  await coldStart(path && `tendermanagement://app${path}`);
}

export const sees = (text) => screen.findAllByText(text, { exact: false });
export const lacks = (text) => waitFor(() => expect(screen.queryAllByText(text, { exact: false }).length).toBe(0));

/** An open dialog takes every tap. */
export async function tap(name, role = 'button') {
  const target = await waitFor(() =>
    within(screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root)
      .getAllByRole(role, { name })
      .at(-1),
  );
  await act(async () => fireEvent.press(target));
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function pickDeadline(timestamp) {
  const moment = new Date(timestamp);
  await tap(/^Deadline/);
  if (Platform.OS === 'ios')
    return act(async () => fireEvent(screen.getByTestId('moment-wheel'), 'valueChange', {}, moment));
  for (const mode of ['date', 'time']) {
    const [picker] = DateTimePickerAndroid.open.mock.lastCall;
    expect(picker.mode).toBe(mode);
    await act(async () => picker.onValueChange({}, moment));
  }
}
