import type { OwnTender } from '@tender/models';

import { ShortFeed } from '@/components/data/ShortFeed';
import { Dialog } from '@/components/dialogs/Dialog';
import { SearchBox } from '@/components/form/SearchBox';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useEarlierTenders } from '@/hooks/invitations/useInviting';
import { dayText } from '@/utils/timeText';

export function EarlierTenderDialog({
  exceptId,
  onChoose,
  onClose,
}: {
  exceptId: string;
  onChoose: (tenderId: string) => void;
  onClose: () => void;
}) {
  const { feed, search } = useEarlierTenders();
  const items = feed.items.filter(({ id, status }) => id !== exceptId && status !== 'draft');
  const choose = ({ id }: OwnTender): void => {
    onClose();
    onChoose(id);
  };
  return (
    <Dialog
      title="Invite the same suppliers as…"
      onClose={onClose}
      top={<SearchBox label="Search your tenders" {...search} />}
    >
      <ShortFeed
        source={{ ...feed, items }}
        empty="No earlier tenders match."
        renderItem={(tender) => (
          <Tappable onPress={() => choose(tender)}>
            <AppText tone="teal" bold>
              {tender.title}
            </AppText>
            <AppText kind="small" tone="secondary">
              {tender.purchaseReference} · {dayText(tender.createdAt)}
            </AppText>
          </Tappable>
        )}
      />
    </Dialog>
  );
}
