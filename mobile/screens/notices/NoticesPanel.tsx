import { Panel } from '@/components/data/Panel';
import { ShortFeed } from '@/components/data/ShortFeed';
import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { LinkedText } from '@/components/ui/LinkedText';
import { useNotices } from '@/hooks/notices/useNotices';
import { momentText } from '@/utils/timeText';

/** Most tenders have no notice, and then show nothing. */
export function NoticesPanel({ tenderId }: { tenderId: string }) {
  const notices = useNotices(tenderId);
  if (notices.items.length === 0) return null;
  return (
    <Panel title="Notices">
      <ShortFeed
        source={notices}
        renderItem={({ text, createdAt }) => (
          <Lines gap="xs">
            <LinkedText text={text} />
            <AppText kind="small" tone="secondary">
              {momentText(createdAt)}
            </AppText>
          </Lines>
        )}
      />
    </Panel>
  );
}
