import { Callout, type CalloutProps } from '@/components/ui/Callout';

const notes = {
  unsent: { tone: 'grey', icon: 'edit', text: 'Not sent yet.' },
  changed: { tone: 'amber', icon: 'edit', text: 'These changes are not sent yet. Your earlier bid stands.' },
  sending: { tone: 'blue', icon: 'send', text: 'Sending…' },
  unconfirmed: { tone: 'amber', icon: 'hourglass-top', text: 'What you last sent is not confirmed yet.' },
  uploading: { tone: 'blue', icon: 'upload', text: 'Your offer is received. Its files are on their way.' },
  received: { tone: 'green', text: 'Received. The server holds this offer.' },
} satisfies Record<string, CalloutProps>;

/** Tells the supplier, at every moment, whether the server has the bid. `files` counts the changes still to make. */
export function SendingNote({ state, files }: { state: keyof typeof notes; files: string }) {
  const { text, ...look } = notes[state];
  return <Callout live {...look} text={files ? `${text} ${files}.` : text} />;
}
