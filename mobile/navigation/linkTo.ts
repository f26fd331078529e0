import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** Where a link leads. With `pop`, it goes back to that screen if it is open already. */
export const linkTo = <Name extends keyof StackRoutes>(
  name: Name,
  params: StackRoutes[Name],
  options?: { pop: boolean },
): NavigationAction => CommonActions.navigate(name, params, options);
