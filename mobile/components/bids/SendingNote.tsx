import { Callout, type CalloutProps } from '@/components/ui/Callout';

const notes = {
  unsent: { tone: 'grey', icon: 'edit', text: 'Not sent yet.' },
  changed: { tone: 'amber', icon: 'edit', text: 'These changes are not sent yet. Your earlier bid stands.' },
  sending: { tone: 'blue', icon: 'send', text: 'Sending…' },
  checking: { tone: 'amber', icon: 'sync', text: 'No answer came. Checking whether your bid arrived…' },
  received: { tone: 'green', text: 'Received. The server holds this offer.' },
} satisfies Record<string, CalloutProps>;

/** Tells the supplier, at every moment, whether the server has the bid. */
export function SendingNote({ state }: { state: keyof typeof notes }) {
  return <Callout live {...notes[state]} />;
}
