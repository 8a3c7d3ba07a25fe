import type { PrintDocument } from './contract';

const FRAME_ID = 'print-frame';

/** expo-print would print the app's own page, so the document is printed from a hidden frame. */
export const printDocument: PrintDocument = async (html, title) => {
  // The frame stays until the next call, because some browsers return from print() before they have read it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = title;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
