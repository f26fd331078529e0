import { HOUR, SECOND } from '@tender/models';

/** Leaves the line to the first screen's own calls. */
const HEAD_START = SECOND;

/** Some private windows, and the browsers inside some apps, have none. */
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** The worker keeps the files that this page uses, and does not see those that load before it takes control. */
const usedFiles = new PerformanceObserver((loaded) => {
  const used = loaded.getEntries().flatMap(({ name }) => (name.startsWith(`${location.origin}/app/`) ? [name] : []));
  if (used.length > 0) void workers?.ready.then(({ active }) => active?.postMessage({ used }));
});

async function renewWorker(): Promise<void> {
  await document.fonts.ready;
  usedFiles.observe({ type: 'resource', buffered: true });
  const registration = await workers?.getRegistration();
  await (registration ? registration.update() : workers?.register('/app/service-worker.js'));
}

const scriptsOf = ({ scripts }: Document): string[] =>
  [...scripts].flatMap((script) => script.getAttribute('src') ?? []);

/** Whether a reload would start another release. The page comes from the worker or, without one, from the server. */
async function isOutdated(): Promise<boolean> {
  const page = new DOMParser().parseFromString(await (await fetch('/app/index.html')).text(), 'text/html');
  return scriptsOf(page).some((path) => path.startsWith('/app/') && !scriptsOf(document).includes(path));
}

/** Has the browser keep the server's release for starting offline, soon and then hourly. Gives a function that stops. */
export function watchReleases(onChecked: (isOutdated: boolean) => void): (() => void) | undefined {
  if (__DEV__) return undefined;
  // Whatever fails here is tried again at the next check, and the app works without it.
  const compare = (): void => void isOutdated().then(onChecked, () => undefined);
  const check = (): void => void renewWorker().then(compare, compare);
  const [soon, hourly] = [setTimeout(check, HEAD_START), setInterval(check, HOUR)];
  workers?.addEventListener('controllerchange', compare);
  return () => {
    clearTimeout(soon);
    clearInterval(hourly);
    workers?.removeEventListener('controllerchange', compare);
  };
}
