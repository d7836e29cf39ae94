import type { Printer } from './printer.types';

const FRAME_ID = 'print-frame';

/** expo-print ignores `html` in browsers and prints the app's own page, so this prints a frame. */
export const printer: Printer = {
  isDoubleSided: false,

  async printHtml(html) {
    // The frame stays until the next print, because some browsers return from print() at once.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.tabIndex = -1;
    frame.setAttribute('aria-hidden', 'true');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve, { once: true });
      document.body.append(frame);
    });
    if (frame.contentWindow === null) throw new Error(`The frame #${FRAME_ID} has no window`);
    frame.contentWindow.print();
    return true;
  },

  sharePdf: null,
};
