/** Resolves to the site's current page, or to null while the site fails. */
export async function fetchSitePage(): Promise<string | null> {
  try {
    const html = await (await fetch('/', { cache: 'no-store' })).text();
    return html.includes('/_expo/') ? html : null;
  } catch {
    return null;
  }
}

/** A page keeps its call and its sign-in across a reload only in storage, which can be blocked. */
function hasStoredState(): boolean {
  try {
    return localStorage.length > 0;
  } catch {
    return false;
  }
}

/** A deploy removes the chunks that an open page has yet to load. A reload gets the new ones. */
export function reloadAfterRedeploy(): void {
  async function handleError({ target }: Event): Promise<void> {
    if (!(target instanceof HTMLScriptElement) || !hasStoredState()) return;
    const entryPath = document.querySelector('script[src*="/index-"]')?.getAttribute('src');
    const html = await fetchSitePage();
    if (html && entryPath && !html.includes(entryPath)) location.reload();
  }
  window.addEventListener('error', (event) => void handleError(event), true);
}

async function storeLoadedFiles(): Promise<void> {
  await navigator.serviceWorker.register('/serviceWorker.js');
  const registration = await navigator.serviceWorker.ready;
  new PerformanceObserver((entries) => {
    const urls = entries.getEntries().map(({ name }) => name);
    const siteUrls = urls.filter((url) => url.startsWith(location.origin));
    if (siteUrls.length > 0) registration.active?.postMessage(siteUrls);
  }).observe({ type: 'resource', buffered: true });
}

/** Has the service worker keep what this page loads. Private tabs and web views can lack one. */
export function prepareForSiteOutage(): void {
  window.addEventListener('load', () => void storeLoadedFiles().catch(console.warn));
}
