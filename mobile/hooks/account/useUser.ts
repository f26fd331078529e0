import type { User } from '@tender/models';

import { useSession } from '@/stores/session';

export const useUser = (): User | undefined => useSession((state) => state.session?.user);
