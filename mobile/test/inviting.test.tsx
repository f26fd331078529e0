import { waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { nativeError } from './support/nativeError';
import { fill, lacks, openAs, sees, serverForEachTest, tap } from './support/phone';

const current = serverForEachTest();

test('pasted suppliers are invited by the mail program, or by the share sheet on a phone that has none', async () => {
  const { server } = current;
  const buyer = await server.buyer({ orgName: 'Hall Works' });
  const tender = await server.publish(buyer, { title: 'Steel tube', visibility: 'closed' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openAs(buyer, `/tenders/${tender.id}`);
  await tap('Invite');
  await tap('Paste a list');
  await fill({ 'Names and addresses': 'Hull Mill <sales@mill.example>; Goole Tube <desk@tube.example>' });
  await tap('Save 2 suppliers');
  await tap('Send 2 invitations');
  await sees('2 invitations still to send');

  Linking.openURL
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(nativeError('EUNSPECIFIED', 'No app handles mailto'));
  await tap('Send it yourself to Hull Mill');
  await sees('The message is ready');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^mailto:sales@mill\.example\?subject=.*join%23/),
  );
  expect(share).not.toHaveBeenCalled();

  await tap('Send it yourself to Goole Tube');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.lastCall[0].message).toMatch(/^Hall Works invites you to bid on “Steel tube”.*\/app\/join#/s);
  await lacks('still to send');
});
