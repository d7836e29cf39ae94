// The entry of the site's service worker. It keeps the page and the files that the page has loaded,
// so that a reload while the site is down does not replace a board or an open call with an error.
import { withTimeout } from 'es-toolkit/promise';

interface WorkerEvents {
  install: Event;
  activate: Event;
  message: MessageEvent<string[]> & { waitUntil(task: Promise<unknown>): void };
  fetch: { request: Request; respondWith(response: Promise<Response>): void };
}

// TypeScript cannot load its DOM and worker declarations into one program.
declare const self: {
  addEventListener<Name extends keyof WorkerEvents>(
    name: Name,
    listener: (event: WorkerEvents[Name]) => void,
  ): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const CACHE_NAME = 'site';
/** Every path serves the same page. It is stored under this one, which holds no room code. */
const PAGE_PATH = '/';
const PAGE_TIMEOUT_MS = 4000;

/** These files have a hash in their name and never change. */
const isBuildFile = (url: string) =>
  ['/_expo/', '/assets/'].some((directory) => url.startsWith(location.origin + directory));

const isHtml = ({ headers }: Response) => headers.get('content-type')?.startsWith('text/html');

/** Rejects for an error or another server's page. A new release discards the previous one's files. */
async function storePage(response: Response): Promise<void> {
  const html = await response.clone().text();
  if (!response.ok || !html.includes('/_expo/')) throw new Error(`${response.url} is not the app`);
  if (html === (await (await caches.match(PAGE_PATH))?.text())) return;
  await caches.delete(CACHE_NAME);
  // Without the URL of the request. A full disk must not keep the page from loading.
  const page = new Response(html, { headers: response.headers });
  await (await caches.open(CACHE_NAME)).put(PAGE_PATH, page).catch(console.warn);
}

async function loadPage(request: Request): Promise<Response> {
  const download = fetch(request);
  const loadFromSite = async () => {
    const response = await download;
    await storePage(response);
    return response;
  };
  return withTimeout(loadFromSite, PAGE_TIMEOUT_MS).catch(
    async () => (await caches.match(PAGE_PATH).catch(() => undefined)) ?? download,
  );
}

async function loadBuildFile(request: Request): Promise<Response> {
  return (await caches.match(request.url).catch(() => undefined)) ?? fetch(request);
}

/** The files come from the browser's HTTP cache, so this downloads nothing again. */
async function storeBuildFiles(urls: string[]): Promise<void> {
  if (!(await caches.match(PAGE_PATH))) await storePage(await fetch(PAGE_PATH));
  const cache = await caches.open(CACHE_NAME);
  for (const url of urls.filter(isBuildFile)) {
    if (await cache.match(url)) continue;
    const response = await fetch(url);
    if (response.ok && !isHtml(response)) await cache.put(url, response);
  }
}

// Two tasks that both found no page would each clear the cache.
let lastTask = Promise.resolve();

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', () => void self.clients.claim());
self.addEventListener('message', (event) => {
  lastTask = lastTask.then(() => storeBuildFiles(event.data)).catch(console.warn);
  event.waitUntil(lastTask);
});
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (isBuildFile(request.url)) event.respondWith(loadBuildFile(request));
  else if (request.mode === 'navigate' && !request.url.includes('/.well-known/')) {
    event.respondWith(loadPage(request));
  }
});
