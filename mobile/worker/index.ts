// The web app's service worker. It answers only for the build's own files, so no API call passes through it.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { openTappedAlerts } from './alertTaps';
import { cacheAsUsed } from './usedFiles';

/** The build fills these in: what every page needs, and its other files. */
declare const SHELL: PrecacheEntry[];
declare const ON_DEMAND: string[];
declare const self: ServiceWorkerGlobalScope;

precacheAndRoute(SHELL);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
cacheAsUsed(ON_DEMAND);
openTappedAlerts();

// Open tabs need no worker of their own release: the server still has its files.
self.addEventListener('install', () => void self.skipWaiting());
clientsClaim();
