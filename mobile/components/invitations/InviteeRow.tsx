import { isMailed, isolated, mailFates, type Invitee, type InviteeStatus } from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { FoldedText } from '@/components/ui/FoldedText';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { palette, size, space } from '@/styles/tokens';
import { momentText } from '@/utils/timeText';

const pills: Record<InviteeStatus, PillProps> = {
  waiting: { label: 'Waiting', tone: 'grey' },
  unsent: { label: 'Not sent', tone: 'amber' },
  sent: { label: 'Sent', tone: 'blue' },
  viewed: { label: 'Viewed', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
  revoked: { label: 'Revoked', tone: 'grey' },
};

const heldFor = {
  confirmation: {
    invitation: 'The mail waits until you confirm your address.',
    reminder: 'The reminder’s mail waits until you confirm your address.',
    news: 'The latest news waits until you confirm your address.',
  },
  limit: {
    invitation: 'The mail waits, as you have reached a day’s limit of mails. It goes by itself once it can.',
    reminder: 'The reminder’s mail waits, as you have reached a day’s limit of mails. It goes by itself once it can.',
    news: 'The latest news waits, as you have reached a day’s limit of mails. It goes by itself once it can.',
  },
};

/** Why no mail has gone, where the buyer would expect one. */
function mailNoteOf({ status, mail, heldMail, supplierId, email }: Invitee): string | undefined {
  const inApp = supplierId ? ' They were told in the app.' : '';
  if (heldMail) return heldFor[mail === 'sender_unconfirmed' ? 'confirmation' : 'limit'][heldMail] + inApp;
  if (status === 'revoked' || isMailed(mail)) return undefined;
  if (mail) return `${mailFates[mail]}.${inApp}`;
  return supplierId && email && status === 'sent' ? 'They were told in the app only.' : undefined;
}

function pillOf({ status, mail, heldMail, supplierId, hasBid }: Invitee): PillProps {
  if (hasBid) return { label: 'Bid', tone: 'teal' };
  if (status === 'unsent' && heldMail) return { ...pills.unsent, label: 'Waiting' };
  if (status !== 'sent') return pills[status];
  if (mail && isMailed(mail)) return { ...pills.sent, label: mailFates[mail] };
  // Whether the buyer went on to send a link that she was given, only she knows.
  return supplierId ? pills.sent : { ...pills.sent, label: 'Not viewed' };
}

interface InviteeRowProps {
  invitee: Invitee;
  onSupplier: (id: string) => void;
  /** What can be done about it. */
  children: ReactNode;
}

/** Someone who was invited, and what became of it. */
export function InviteeRow({ invitee, onSupplier, children }: InviteeRowProps) {
  const { name, invitedAs, email, city, supplierId, status, reason, remindedAt, hasBid } = invitee;
  const mailNote = mailNoteOf(invitee);
  const alias = invitedAs && invitedAs !== name && invitedAs !== email ? `Invited as ${isolated(invitedAs)}` : null;
  const details = [city && isolated(city), alias, email !== name && email].filter(Boolean).join(' · ');
  const heading = (
    <Across top>
      <Lines gap="xs" fill>
        <AppText bold>{name}</AppText>
        {details ? (
          <AppText kind="small" tone="secondary">
            {details}
          </AppText>
        ) : null}
      </Lines>
      <Pill {...pillOf(invitee)} />
    </Across>
  );
  return (
    <View role="group" aria-label={name} style={styles.row}>
      {supplierId ? <Tappable onPress={() => onSupplier(supplierId)}>{heading}</Tappable> : heading}
      {mailNote && (
        <AppText kind="small" tone={status === 'unsent' ? 'amber' : 'secondary'}>
          {mailNote}
        </AppText>
      )}
      {reason && !hasBid ? <FoldedText text={reason} /> : null}
      {remindedAt ? (
        <AppText kind="small" tone="secondary">
          Reminded {momentText(remindedAt)}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingTop: space.md, borderTopWidth: size.line, borderColor: palette.divider },
});
