import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';

import { linkFragment } from '@/services/device/linkFragment';
import type { Destination } from '@/stores/session';

import type { StackRoutes } from './routes';

export type LinkedState = ReturnType<typeof getStateFromPath>;

interface Links {
  /** The screen under any other that a link opens. */
  first?: keyof StackRoutes;
  paths: PathConfigMap<StackRoutes>;
  /** For a path that none of the screens has. */
  otherwise?: (path: string) => LinkedState;
}

/** The screens that a link with a token leads to, signed in or not. */
const linkPaths: PathConfigMap<StackRoutes> = { Join: 'join', Reset: 'reset', Confirm: 'confirm', StopMail: 'stop' };

/** The screens that lie between the first and one of a tender's, so that Back leads the same way after a reload. */
const screensUnder: Partial<Record<string, (keyof StackRoutes)[]>> = {
  Items: ['Tender'],
  EditTender: ['Tender'],
  DraftPreview: ['Tender'],
  Invite: ['Tender'],
  Review: ['Tender'],
  BidForm: ['Tender'],
  QuoteForm: ['Tender'],
  Thread: ['Tender'],
  Compare: ['Tender'],
  ItemPrices: ['Tender', 'Compare'],
  SideBySide: ['Tender', 'Compare'],
  OpenedBid: ['Tender', 'Compare'],
};

function withScreensUnder(state: LinkedState): LinkedState {
  if (!state) return state;
  const routes = state.routes.flatMap((route) => {
    const { id } = (route.params ?? {}) as { id?: string };
    return [...(screensUnder[route.name] ?? []).map((name) => ({ name, params: { id } })), route];
  });
  return { ...state, routes, index: routes.length - 1 };
}

export const signInPaths: PathConfigMap<StackRoutes> = { SignIn: 'sign-in', SignUp: 'sign-up' };

/** Where someone at this address would have gone after signing in. */
export function destinationAt(link: string): Destination {
  const state = getStateFromPath(link.split('#')[0] ?? '', { path: 'app', screens: signInPaths });
  return state ? { ...findFocusedRoute(state)?.params, token: linkFragment(link) } : {};
}

/** A link's secret is the `token` of its screen. It stays in the fragment, which is never sent to a server. */
export function linkingFor({
  first,
  paths,
  otherwise,
}: Links): LinkingOptions<StackRoutes> & { stateAt: (path: string) => LinkedState } {
  const config = { path: 'app', initialRouteName: first, screens: { ...linkPaths, ...paths } };
  function stateAt(link: string): LinkedState {
    const [path = ''] = link.split('#');
    const state = withScreensUnder(getStateFromPath(path, config)) ?? otherwise?.(path);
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

const takesToken = new Set([...Object.keys(linkPaths), ...Object.keys(signInPaths)]);
