import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';

import { linkFragment } from '@/services/device/linkFragment';

import type { StackRoutes } from './routes';

export type LinkedState = ReturnType<typeof getStateFromPath>;

interface Links {
  /** The screen under any other that a link opens. */
  first?: keyof StackRoutes;
  paths: PathConfigMap<StackRoutes>;
  /** For a path that none of the screens has. */
  otherwise?: (path: string) => LinkedState;
}

/** A link's secret is the `token` of its screen. It stays in the fragment, which is never sent to a server. */
export function linkingFor({
  first,
  paths,
  otherwise,
}: Links): LinkingOptions<StackRoutes> & { stateAt: (path: string) => LinkedState } {
  const config = { path: 'app', initialRouteName: first, screens: { Join: 'join', Reset: 'reset', ...paths } };
  function stateAt(link: string): LinkedState {
    const [path = ''] = link.split('#');
    const state = getStateFromPath(path, config) ?? otherwise?.(path);
    const [route, token] = [state && findFocusedRoute(state), linkFragment(link)];
    if (route && token && takesToken.has(route.name)) Object.assign(route, { params: { ...route.params, token } });
    return state;
  }

  return {
    prefixes: ['tendermanagement://'],
    config,
    stateAt,
    getStateFromPath: stateAt,
    getPathFromState: (state, options) => getPathFromState(state, options).replace(/[?&]token=([^&]*).*/, '#$1'),
  };
}

const takesToken = new Set<string>(['Join', 'Reset', 'SignIn', 'SignUp'] satisfies (keyof StackRoutes)[]);
