import { HOUR, SECOND } from '@tender/models';

import { isNamed } from '@/utils/errorKinds';
import { reportUnless } from '@/utils/report';

/** Leaves the line to the first screen's own calls. */
const HEAD_START = SECOND;

/** What a browser calls a fetch that got no answer, the worker's own included. */
const OUT_OF_REACH = 'TypeError';
/** The browser allows no worker here, as with a certificate that it does not trust. */
const isForbidden = isNamed('SecurityError', 'NotSupportedError');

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
  const renewal = registration ? registration.update() : workers?.register('/app/service-worker.js');
  await renewal?.catch(reportUnless(isNamed(OUT_OF_REACH, 'AbortError', 'InvalidStateError')));
}

const scriptsOf = ({ scripts }: Document): string[] =>
  [...scripts].flatMap((script) => script.getAttribute('src') ?? []);

/** Whether a reload would start another release, if that can be told. The page comes from the worker or, without one, from the server. */
async function isOutdated(): Promise<boolean | undefined> {
  const html = await fetch('/app/index.html')
    .then((answer) => answer.text())
    .catch(reportUnless(isNamed(OUT_OF_REACH, 'AbortError')));
  if (html === undefined) return undefined;
  const page = new DOMParser().parseFromString(html, 'text/html');
  return scriptsOf(page).some((path) => path.startsWith('/app/') && !scriptsOf(document).includes(path));
}

/** Has the browser keep the server's release for starting offline, soon and then hourly. Gives a function that stops. */
export function watchReleases(onChecked: (isOutdated: boolean) => void): (() => void) | undefined {
  if (__DEV__) return undefined;
  // Whatever fails here is tried again at the next check, and the app works without it.
  const compare = (): void => void isOutdated().then((found) => found === undefined || onChecked(found));
  const check = (): void => void renewWorker().catch(reportUnless(isForbidden)).then(compare);
  const [soon, hourly] = [setTimeout(check, HEAD_START), setInterval(check, HOUR)];
  workers?.addEventListener('controllerchange', compare);
  return () => {
    clearTimeout(soon);
    clearInterval(hourly);
    workers?.removeEventListener('controllerchange', compare);
  };
}
