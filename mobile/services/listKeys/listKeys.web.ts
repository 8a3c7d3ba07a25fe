/** Marks a cell of a recycled list. */
export const LIST_CELL_PROPS: object = { dataSet: { listCell: '' } };

const CELL_SELECTOR = '[data-list-cell]';

/** Tab follows the DOM order, which recycling shuffles. The focused cell is not moved, as that would blur it. */
function sortCells(list: Element): void {
  const cells = [...list.querySelectorAll<HTMLElement>(`:scope > ${CELL_SELECTOR}`)].sort(
    (left, right) => left.offsetTop - right.offsetTop,
  );
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixedIndex = Math.max(focusedIndex, 0);
  cells[fixedIndex]?.before(...cells.slice(0, fixedIndex));
  cells[fixedIndex]?.after(...cells.slice(fixedIndex + 1));
}

function focusControlAfterList(event: KeyboardEvent): void {
  const list = document.activeElement?.closest(CELL_SELECTOR)?.parentElement;
  if (!list) return;
  // The default action scrolls the list to its end.
  event.preventDefault();
  for (const control of document.querySelectorAll<HTMLElement>('[tabindex="0"]')) {
    const isFollowing = list.compareDocumentPosition(control) === Node.DOCUMENT_POSITION_FOLLOWING;
    if (isFollowing && !control.closest(CELL_SELECTOR)) control.focus();
    // A hidden or inert control does not take the focus.
    if (!list.contains(document.activeElement)) return;
  }
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.key === 'Tab') document.querySelectorAll(`:has(> ${CELL_SELECTOR})`).forEach(sortCells);
  else if (event.key === 'End' && event.ctrlKey) focusControlAfterList(event);
}

/**
 * Makes Tab visit the rows of a recycled list in order, and Control+End leave the list, as in the
 * ARIA feed pattern. Returns the function that stops listening.
 */
export function listenForListKeys(): () => void {
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}
