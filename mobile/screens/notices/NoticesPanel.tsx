import { Panel } from '@/components/data/Panel';
import { ShortFeed } from '@/components/data/ShortFeed';
import { NoticeText } from '@/components/tenders/NoticeText';
import { useNotices } from '@/hooks/notices/useNotices';

/** Most tenders have no notice, and then show nothing. */
export function NoticesPanel({ tenderId }: { tenderId: string }) {
  const notices = useNotices(tenderId);
  if (notices.items.length === 0) return null;
  return (
    <Panel title="Notices">
      <ShortFeed source={notices} renderItem={(notice) => <NoticeText {...notice} />} />
    </Panel>
  );
}
