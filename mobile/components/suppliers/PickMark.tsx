import { Tick } from '@/components/form/Checkbox';
import { Pill } from '@/components/ui/Pill';

/** Of a card in a list to invite from. Elsewhere it is nothing. */
export function PickMark({ invited, picked }: { invited?: boolean; picked?: boolean }) {
  if (invited) return <Pill label="Invited" tone="blue" />;
  return picked === undefined ? null : <Tick checked={picked} />;
}
