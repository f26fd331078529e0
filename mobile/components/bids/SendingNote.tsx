import { Callout, type CalloutProps } from '@/components/ui/Callout';

const looks = {
  unsent: { tone: 'grey', icon: 'edit' },
  changed: { tone: 'amber', icon: 'edit' },
  sending: { tone: 'blue', icon: 'send' },
  unconfirmed: { tone: 'amber', icon: 'hourglass-top' },
  uploading: { tone: 'blue', icon: 'upload' },
  received: { tone: 'green' },
} satisfies Record<string, CalloutProps>;

/** Tells, at every moment, whether the server has the offer. `files` counts the changes still to make. */
export function SendingNote({ state, text, files }: { state: keyof typeof looks; text: string; files: string }) {
  return <Callout live {...looks[state]} text={files ? `${text} ${files}.` : text} />;
}
