import { lazy } from 'react';

/** A script of its own, so that Sign in does not wait for it. One script, so that going offline later breaks no screen. */
export const MemberNavigation = lazy(async () => ({ default: (await import('./MemberNavigation')).MemberNavigation }));
