import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

export function useCopy(text: string): { copied: boolean; copy: () => Promise<void> } {
  const [copiedText, setCopiedText] = useState<string | null>(null);
  return { copied: copiedText === text, copy: async () => setCopiedText((await setStringAsync(text)) ? text : null) };
}
