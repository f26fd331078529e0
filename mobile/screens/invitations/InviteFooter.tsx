import { biddingRefusal, counted, type TenderStatus } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Lines } from '@/components/layout/Lines';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { needsLink } from '@/hooks/invitations/picks';
import type { Inviting } from '@/hooks/invitations/useInviting';
import { useServerInfo } from '@/hooks/mail/useServerInfo';
import { space } from '@/styles/tokens';

const MAX_CHIPS = 50;

function sendLabel(count: number, isDraft: boolean): string {
  if (isDraft) return count > 0 ? `Add ${count} to the draft` : 'Add to the draft';
  return count > 0 ? `Send ${counted(count, 'invitation')}` : 'Send';
}

export function InviteFooter({
  status,
  inviting: { picks, drop, send },
}: {
  status: TenderStatus;
  inviting: Inviting;
}) {
  const [offline, atDesk] = [useOfflineBlock(), useAtDesk()];
  const isDraft = status === 'draft';
  const sendsMail = useServerInfo()?.mail;
  const notes = [
    isDraft && 'Nobody is invited until you publish.',
    !isDraft &&
      sendsMail === false &&
      picks.some(needsLink) &&
      'This server sends no mail. Next, you send each link from your own mail program.',
    sendsMail &&
      picks.some(({ contactId }) => contactId) &&
      'Those from My suppliers see your address, and can reply to you.',
  ].filter(Boolean);
  const refusal = isDraft ? undefined : biddingRefusal(status)?.message;
  return (
    <View style={[styles.footer, atDesk && styles.line]}>
      {(picks.length > 0 || isDraft) && (
        <Lines fill={atDesk} gap={atDesk ? 'xs' : 'sm'}>
          {picks.length > 0 && (
            <ChipRow scrolls>
              {picks.slice(0, MAX_CHIPS).map((pick) => (
                <Chip key={pick.id} role="button" icon="close" label={pick.name} onPress={() => drop([pick])} />
              ))}
            </ChipRow>
          )}
          {notes.length > 0 && (
            <AppText kind="small" tone="secondary">
              {notes.join(' ')}
            </AppText>
          )}
        </Lines>
      )}
      <ButtonRow>
        {picks.length > 1 && <PushButton kind="secondary" label="Clear" onPress={() => drop(picks)} />}
        <PushButton
          icon={isDraft ? 'schedule-send' : 'send'}
          label={sendLabel(picks.length, isDraft)}
          busy={send.busy}
          blocked={refusal ?? offline ?? (picks.length > 0 ? null : 'Pick at least one supplier first.')}
          onPress={send.run}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { rowGap: space.sm, columnGap: space.huge },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
