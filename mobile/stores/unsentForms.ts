import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { roomyStorage } from '@/services/device/storage';

const MAX_FORMS = 20;

/** What has been typed and not yet sent, so that neither an error nor a restart loses it. */
export const useUnsentForms = create<{ ownerId?: string; forms: Record<string, object> }>()(
  persist(() => ({ forms: {} }), { name: 'unsent-forms', storage: roomyStorage(), skipHydration: true }),
);

/** Without values, forgets the form. */
export function keepForm(name: string, values?: object): void {
  useUnsentForms.setState(({ forms }) => {
    const others = Object.entries(forms).filter(([other]) => other !== name);
    return { forms: Object.fromEntries(values ? [...others.slice(1 - MAX_FORMS), [name, values]] : others) };
  });
}
