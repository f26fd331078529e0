import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const cacheName = 'used-files';

const pathOf = (url: string): string => new URL(url).pathname;

/** What a file is called in every release. */
const withoutHash = (path: string): string => path.replace(/-[\w-]{8}(?=\.\w+$)/, '');

/** Keeps those of a release's `files` that this browser uses, and fetches none of the others. */
export function cacheAsUsed(files: string[]): void {
  const strategy = new CacheFirst({ cacheName });
  registerRoute(({ url, sameOrigin }) => sameOrigin && files.includes(url.pathname), strategy);

  /** Caches this release's version of each, whichever release it is from. */
  async function keep(urls: string[]): Promise<void> {
    const cache = await caches.open(cacheName);
    const used = new Set(urls.map(pathOf).map(withoutHash));
    const wanted = files.filter((file) => used.has(withoutHash(file)));
    await Promise.all(wanted.map(async (file) => (await cache.match(file)) ?? cache.add(file)));
  }

  /** A release takes over only once it can start offline, as the one before it could. */
  async function renew(): Promise<void> {
    const cache = await caches.open(cacheName);
    await keep((await cache.keys()).map(({ url }) => url));
  }

  async function dropOutdated(): Promise<void> {
    const cache = await caches.open(cacheName);
    const outdated = (await cache.keys()).filter(({ url }) => !files.includes(pathOf(url)));
    await Promise.all(outdated.map((request) => cache.delete(request)));
  }

  self.addEventListener('install', (event) => event.waitUntil(renew()));
  self.addEventListener('activate', (event) => event.waitUntil(dropOutdated()));
  self.addEventListener('message', (event) => event.waitUntil(keep((event.data as { used: string[] }).used)));
}
