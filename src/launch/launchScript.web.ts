// The entry of a script of its own, which runs while the app is still downloading. It shows the
// call buttons of `launchMarkup.ts` on a room link, and keeps a tap for the app.
import { isLanguage } from '../../domain/languages';
import { SLOW_REQUEST_MS } from '../../domain/limits';
import { getSystemLanguages } from '../i18n/systemLanguages.web';
import type { StoredRoomState } from '../services/patient/roomState';
import { getRoomKey, LANGUAGE_KEY } from '../services/storage/storageKeys';
import { LAUNCH_TAP_EVENT, readLaunchTap, writeLaunchTap, type LaunchTap } from './launchTap.web';
import { getPatientRoomCode, isMemberLaunch } from './roomLink.web';
import { fetchSitePage, prepareForSiteOutage, reloadAfterRedeploy } from './siteFailures.web';
import { START_FAILURE_EVENT } from './startFailure.web';

// The build inlines these paths, which contain a hash.
declare const POLYFILL_PATH: string;
declare const COMMON_CHUNK_PATH: string;
declare const STAFF_CHUNK_PATH: string;
declare const FIRESTORE_CHUNK_PATH: string;

/** How long an app that is still in English stays covered while its catalog downloads. */
const CATALOG_TIMEOUT_MS = 1500;
/** A press can end without any event, as when it opens a context menu. */
const PRESS_TIMEOUT_MS = 3000;
const STORAGE_POLL_INTERVAL_MS = 500;

/** AsyncStorage keeps its values in localStorage, which a browser can block. */
function readStorage(roomCode: string): { chosenLanguage: string | null; hasCall: boolean } {
  try {
    const json = localStorage.getItem(getRoomKey(roomCode)) ?? '{}';
    const { activeCall, requests } = JSON.parse(json) as Partial<StoredRoomState>;
    const hasCall = Boolean(activeCall ?? requests?.length);
    return { chosenLanguage: localStorage.getItem(LANGUAGE_KEY), hasCall };
  } catch {
    return { chosenLanguage: null, hasCall: false };
  }
}

function showTap(screen: HTMLElement, tap: LaunchTap): void {
  screen.dataset.tap = tap;
  setTimeout(() => screen.classList.add('offline'), SLOW_REQUEST_MS);
}

function recordTaps(screen: HTMLElement): void {
  for (const button of screen.querySelectorAll('button')) {
    button.addEventListener('click', () => {
      if (screen.dataset.tap === 'emergency' || screen.dataset.tap === 'sent') return;
      const tap = button.value as LaunchTap;
      writeLaunchTap(tap);
      showTap(screen, tap);
      window.dispatchEvent(new Event(LAUNCH_TAP_EVENT));
    });
  }
  const tapBeforeReload = readLaunchTap();
  if (tapBeforeReload) showTap(screen, tapBeforeReload);
}

/** Reloading while offline would replace the warning with the browser's error page. */
function reloadWhenOnline(): void {
  setTimeout(() => {
    void fetchSitePage().then((html) => (html ? location.reload() : reloadWhenOnline()));
  }, SLOW_REQUEST_MS);
}

function hasAppRendered(): boolean {
  return Boolean(document.getElementById('root')?.textContent);
}

/** Shows that a call is not sent, and retries the start. */
function reportStartFailure(screen: HTMLElement): void {
  if (!screen.isConnected) document.body.append(screen);
  screen.classList.add('offline');
  reloadWhenOnline();
}

/** Ignores scripts that a browser injects, whose errors do not stop the app. */
function hasAppThrown(event: Event): boolean {
  if (event instanceof ErrorEvent) return event.filename.includes('/_expo/');
  const { reason } = event as { reason?: Error };
  return String(reason?.stack).includes('/_expo/');
}

/**
 * The running app may have lost a tap. An automatic reload would hide that, so the warning stays
 * until a call is stored or the patient taps again, which reloads and hands the tap to the app.
 */
function reportRunningFailure(screen: HTMLElement, roomCode: string): void {
  if (screen.isConnected || readStorage(roomCode).hasCall) return;
  delete screen.dataset.tap;
  screen.classList.add('offline');
  document.body.append(screen);
  const reloadPage = () =>
    setTimeout(() => screen.isConnected && location.reload(), SLOW_REQUEST_MS);
  window.addEventListener(LAUNCH_TAP_EVENT, reloadPage, { once: true });
  const timer = setInterval(() => {
    if (!readStorage(roomCode).hasCall) return;
    clearInterval(timer);
    screen.remove();
  }, STORAGE_POLL_INTERVAL_MS);
}

function reportScriptErrors(screen: HTMLElement, roomCode: string): void {
  let hasStartFailed = false;
  const handleStartFailure = () => {
    if (!hasStartFailed) reportStartFailure(screen);
    hasStartFailed = true;
  };
  const handleError = (event: Event) => {
    const hasDownloadFailed = event.target instanceof HTMLScriptElement && event.target.defer;
    if (hasAppRendered()) {
      if (hasAppThrown(event)) reportRunningFailure(screen, roomCode);
    } else if (hasDownloadFailed || hasAppThrown(event)) {
      handleStartFailure();
    }
  };
  window.addEventListener(START_FAILURE_EVENT, handleStartFailure);
  window.addEventListener('error', handleError, true);
  window.addEventListener('unhandledrejection', handleError);
}

/** Waits for the end of a press, because a button that disappears under a finger gets no click. */
function removeWhenAppRenders(screen: HTMLElement): void {
  let pressTimer: ReturnType<typeof setTimeout> | undefined;
  let hasCatalogTimedOut = false;
  const observer = new MutationObserver(removeIfReady);

  function removeIfReady(): void {
    if (pressTimer !== undefined || !hasAppRendered()) return;
    if (document.querySelector('[data-testid="crash-screen"]')) {
      observer.disconnect();
      reportStartFailure(screen);
    } else if (document.documentElement.lang === screen.lang || hasCatalogTimedOut) {
      observer.disconnect();
      screen.remove();
    } else {
      setTimeout(handleCatalogTimeout, CATALOG_TIMEOUT_MS);
    }
  }

  function handleCatalogTimeout(): void {
    hasCatalogTimedOut = true;
    removeIfReady();
  }

  function startPress(): void {
    clearTimeout(pressTimer);
    pressTimer = setTimeout(endPress, PRESS_TIMEOUT_MS);
  }

  function endPress(): void {
    clearTimeout(pressTimer);
    pressTimer = undefined;
    removeIfReady();
  }

  screen.addEventListener('pointerdown', startPress);
  screen.addEventListener('click', endPress);
  screen.addEventListener('pointercancel', endPress);
  observer.observe(document.documentElement, { subtree: true, childList: true, attributes: true });
}

function showLaunchScreen(roomCode: string): void {
  const { chosenLanguage, hasCall } = readStorage(roomCode);
  const language = [chosenLanguage, ...getSystemLanguages()].find(isLanguage) ?? 'en';
  const template = document.querySelector<HTMLTemplateElement>(`template[lang="${language}"]`);
  const screen = template?.content.firstElementChild;
  if (!(screen instanceof HTMLElement)) throw new Error(`No launch template for "${language}"`);
  reportScriptErrors(screen, roomCode);
  if (hasCall) {
    // The screen then appears only to report a failure, and must not offer a second call.
    screen.querySelectorAll('header, button').forEach((element) => element.remove());
    return;
  }
  document.body.append(screen);
  recordTaps(screen);
  removeWhenAppRenders(screen);
}

/** Only a written script is sure to run before the app's deferred ones. */
function loadPolyfills(): void {
  // Every browser with these two has the rest of ES2024, which the code and its libraries may use.
  if ('groupBy' in Object && 'withResolvers' in Promise) return;
  document.write(`<script src="${POLYFILL_PATH}"></script>`);
}

function preloadScript(href: string): void {
  // The low priority leaves the bandwidth to the entry, which must run first.
  const attributes = { rel: 'preload', as: 'script', fetchPriority: 'low', href };
  document.head.append(Object.assign(document.createElement('link'), attributes));
}

/** Left alone, the app would request each of these only after the previous one has run. */
function preloadStaffChunks(): void {
  preloadScript(COMMON_CHUNK_PATH);
  preloadScript(STAFF_CHUNK_PATH);
  if (isMemberLaunch()) preloadScript(FIRESTORE_CHUNK_PATH);
}

const linkedRoomCode = getPatientRoomCode();
if (linkedRoomCode === null) {
  preloadStaffChunks();
  window.addEventListener(START_FAILURE_EVENT, reloadWhenOnline);
} else {
  showLaunchScreen(linkedRoomCode);
}
loadPolyfills();
reloadAfterRedeploy();
prepareForSiteOutage();
