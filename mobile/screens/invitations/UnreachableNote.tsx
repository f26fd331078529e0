import { Callout } from '@/components/ui/Callout';
import { useServerInfo } from '@/hooks/mail/useServerInfo';

/** Shows only on a server whose links lead nowhere from another machine. */
export function UnreachableNote() {
  if (useServerInfo()?.reachable !== false) return null;
  return (
    <Callout
      tone="amber"
      title="Suppliers cannot open your invite links"
      text="They only work on the server's own machine. Whoever runs the server must set PUBLIC_URL to its public address."
    />
  );
}
