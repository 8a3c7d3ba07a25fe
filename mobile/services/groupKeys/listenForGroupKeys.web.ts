const GROUP_SELECTOR = '[role="radiogroup"], [role="tablist"]';
const OPTION_SELECTOR = '[role="radio"], [role="tab"]';
const SELECTED_SELECTOR = '[aria-checked="true"], [aria-selected="true"]';

function listOptions(group: Element): HTMLElement[] {
  return [...group.querySelectorAll<HTMLElement>(OPTION_SELECTOR)];
}

/** Leaves one option of each group in the tab order: the focused one, else the selected one, else the first. */
function updateTabOrder(): void {
  for (const group of document.querySelectorAll(GROUP_SELECTOR)) {
    const options = listOptions(group);
    const tabStop =
      options.find((option) => option === document.activeElement) ??
      options.find((option) => option.matches(SELECTED_SELECTOR)) ??
      options[0];
    for (const option of options) option.tabIndex = option === tabStop ? 0 : -1;
  }
}

function findOptionForKey(key: string, options: HTMLElement[], index: number): HTMLElement | undefined {
  if (key === 'ArrowRight' || key === 'ArrowDown') return options[(index + 1) % options.length];
  if (key === 'ArrowLeft' || key === 'ArrowUp') return options.at(index - 1);
  if (key === 'Home') return options[0];
  if (key === 'End') return options.at(-1);
  return undefined;
}

/** Tabs wait for Enter or Space. So does a picker, a sheet named after its group, because selecting closes it. */
function isSelectedOnFocus(group: Element): boolean {
  const isPicker = group.closest('[role="dialog"]')?.ariaLabel === group.ariaLabel;
  return group.role === 'radiogroup' && !isPicker;
}

function moveWithinGroup(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || !target.matches(OPTION_SELECTOR)) return;
  const group = target.closest(GROUP_SELECTOR);
  if (!group) return;
  const options = listOptions(group);
  const option = findOptionForKey(key, options, options.indexOf(target));
  if (!option) return;
  // The default action scrolls the page.
  event.preventDefault();
  option.focus();
  if (isSelectedOnFocus(group)) option.click();
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.key === 'Tab') updateTabOrder();
  else if (!event.altKey && !event.ctrlKey && !event.metaKey) moveWithinGroup(event);
}

/**
 * Gives every radio group and tab list the keys of its ARIA pattern, and returns the function that
 * stops listening. One listener reads the roles from the DOM, so controls need no props or state for it.
 */
export function listenForGroupKeys(): () => void {
  // react-native-web's `TextInput` stops key events from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}
