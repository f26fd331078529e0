// The side bar opens the tabs anew on top of the stack, as the browser's history follows the stack: going down to the
// first tabs would throw away the pages that Back should lead to. The tabs and the pages above them are one visit.
import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

type Routes = NavigationState['routes'];

const isHome = ({ name }: Routes[number]): boolean => name === 'Home';

/** The pages of the visit in view, with its tabs first. */
export const currentVisit = (routes: Routes): Routes => routes.slice(Math.max(0, routes.findLastIndex(isHome)));

/** How many visits have begun since the one that this page belongs to. */
export function visitsSince(routes: Routes, key: string): number {
  const place = routes.findIndex((route) => route.key === key);
  return place < 0 ? 0 : routes.slice(place + 1).filter(isHome).length;
}

/** Looks for a page that is open already in the visit in view alone, so that earlier visits stay as they were left. */
export function withinVisit<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const routes = currentVisit(state.routes);
      const earlier = state.routes.slice(0, -routes.length);
      if (earlier.length === 0 || !['NAVIGATE', 'POP_TO'].includes(action.type))
        return stack.getStateForAction(state, action, options);
      const visit = stack.getStateForAction({ ...state, routes, index: routes.length - 1 }, action, options);
      if (!visit) return null;
      const all = [...earlier, ...visit.routes];
      return { ...visit, routes: all, index: all.length - 1 } as State;
    },
  };
}
