import { isolated, MAX_THREAD_MESSAGES, offerAmong, type Message, type TenderDetail } from '@tender/models';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Panel } from '@/components/data/Panel';
import { Loaded, StaleNote } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { MessageBubble } from '@/components/messages/MessageBubble';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useThread } from '@/hooks/messages/useThread';
import { useTender } from '@/hooks/tenders/useTender';
import type { Navigation, StackProps } from '@/navigation/routes';
import { NoSuchBid } from '@/screens/comparison/NoSuchBid';
import { OpenedBids } from '@/screens/comparison/OpenedBids';
import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';

import { Composer } from './Composer';

interface ThreadProps {
  tender: TenderDetail;
  bidId: string;
  other: { orgName: string; deleted: boolean };
}

/** Why nothing can be written now. */
function silence({ tender, other }: ThreadProps, messages: Message[]): string | undefined {
  if (other.deleted) return 'The other account has been deleted, so it cannot be reached here.';
  if (messages.length >= MAX_THREAD_MESSAGES) return `This thread is full: it holds ${MAX_THREAD_MESSAGES} messages.`;
  if (tender.viewer === 'supplier' && messages.length === 0)
    return 'You can write here once the buyer has written to you.';
  return undefined;
}

function Thread(props: ThreadProps) {
  const { tender, bidId, other } = props;
  const remote = useThread(bidId);
  const scroller = useRef<ScrollView>(null);
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <Loaded remote={remote}>
      {(messages) => {
        const reason = silence(props, messages);
        return (
          <ScreenShell fixed footer={reason ? <Callout tone="grey" text={reason} /> : <Composer bidId={bidId} />}>
            <ScrollView
              ref={scroller}
              role="log"
              tabIndex={0}
              onLayout={showNewest}
              onContentSizeChange={showNewest}
              contentContainerStyle={[shared.column, styles.messages]}
            >
              <Panel title={other.orgName}>
                <AppText tone="secondary">{tender.title}</AppText>
                <Callout
                  icon="lock"
                  text={`Only you and ${isolated(other.orgName)} can read this here. It never changes the bid, and it goes into the buyer's record of the tender.`}
                />
              </Panel>
              {messages.length === 0 && !reason && (
                <AppText tone="secondary" centred>
                  No messages yet. Ask about anything in the bid that is unclear.
                </AppText>
              )}
              {messages.map((message) => (
                <MessageBubble
                  key={message.id}
                  message={message}
                  isOwn={message.from === tender.viewer}
                  otherName={other.orgName}
                />
              ))}
              <StaleNote remote={remote} />
            </ScrollView>
          </ScreenShell>
        );
      }}
    </Loaded>
  );
}

/** The buyer knows who a bidder is only from the opened bids. */
function BuyerThread({ id, bidId, navigation }: { id: string; bidId: string; navigation: Navigation }) {
  return (
    <OpenedBids tenderId={id}>
      {({ tender, bids }) => {
        const bid = offerAmong(bids, bidId)?.standing;
        if (!bid || bid.enteredByBuyer) return <NoSuchBid tenderId={id} navigation={navigation} />;
        return <Thread tender={tender} bidId={bidId} other={bid.supplier} />;
      }}
    </OpenedBids>
  );
}

export function ThreadScreen({ navigation, route: { params } }: StackProps<'Thread'>) {
  return (
    <Loaded remote={useTender(params.id)}>
      {(tender) =>
        tender.viewer === 'buyer' ? (
          <BuyerThread {...params} navigation={navigation} />
        ) : (
          <Thread tender={tender} bidId={params.bidId} other={tender.buyer} />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  messages: { gap: space.md, padding: space.lg },
});
