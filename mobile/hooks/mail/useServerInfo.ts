import type { ServerInfo } from '@tender/models';

import { useRemote } from '@/hooks/core/useRemote';
import { mailCalls } from '@/services/entities/mail';

/** What the operator has set up, or undefined until that is known. It needs no account. */
export const useServerInfo = (): ServerInfo | undefined => useRemote(mailCalls.serverInfo).data;
