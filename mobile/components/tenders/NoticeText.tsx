import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { LinkedText } from '@/components/ui/LinkedText';
import { momentText } from '@/utils/timeText';

export function NoticeText({ text, createdAt }: { text: string; createdAt: string }) {
  return (
    <Lines gap="xs">
      <LinkedText text={text} />
      <AppText kind="small" tone="secondary">
        {momentText(createdAt)}
      </AppText>
    </Lines>
  );
}
