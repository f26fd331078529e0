import { useNavigationState, type Route } from '@react-navigation/native';
import { createContext, type ReactNode } from 'react';

import { visitsSince } from './visits';

/** The tabs of the last visit keep their search and their place in a list. Those of older ones draw nothing. */
export const TabsDrawnContext = createContext(true);

/** A page of an earlier visit is drawn anew on Back, so a long day piles up no screens and no form is open twice. */
export function VisitPage({ route, children }: { route: Route<string>; children: ReactNode }) {
  const since = useNavigationState(({ routes }) => visitsSince(routes, route.key));
  // The tabs' navigator stays, as it would forget which tab was open.
  if (route.name === 'Home') return <TabsDrawnContext value={since <= 1}>{children}</TabsDrawnContext>;
  return since === 0 ? children : null;
}
