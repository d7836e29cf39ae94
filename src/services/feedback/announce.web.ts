/** Long enough for a screen reader to queue the text. */
const MESSAGE_LIFETIME_MS = 1000;

// react-native-web's announceForAccessibility does nothing. Screen readers only watch a live
// region that existed before its content changed, so it is created when this module loads.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

/** Has the screen reader speak `message` without moving its focus. */
export function announceMessage(message: string): void {
  const element = document.createElement('div');
  element.textContent = message;
  liveRegion.append(element);
  setTimeout(() => element.remove(), MESSAGE_LIFETIME_MS);
}
