import { expect, type Browser, type Locator } from '@playwright/test';

const MAX_KEY_COUNT = 200;
const CHECKABLE_SELECTOR =
  '[role="checkbox"], [role="radio"], [role="switch"], [type="checkbox"], [type="radio"]';
const CONTROL_SELECTOR = `${CHECKABLE_SELECTOR}, [role="button"], [role="link"], [role="tab"], a, button, input, select, summary, textarea`;

/** Runs in the page. Returns the key that moves the focus towards the control around `element`, or null once there. */
function findNextKey(element: Element, controlSelector: string) {
  const control = element.closest(controlSelector);
  if (!control) throw new Error(`no control contains ${element.outerHTML.slice(0, 200)}`);
  const focused = document.activeElement;
  if (focused === control) return null;
  if (control.closest('#toast')) return 'Alt+T';
  const findGroup = (option: Element) =>
    option.matches('[role="radio"], [role="tab"]') && option.closest('[role="radiogroup"], [role="tablist"]');
  const isAhead = Boolean(focused.compareDocumentPosition(control) & Node.DOCUMENT_POSITION_FOLLOWING);
  if (findGroup(control) && findGroup(control) === findGroup(focused))
    return isAhead ? 'ArrowRight' : 'ArrowLeft';
  return isAhead ? 'Tab' : 'Shift+Tab';
}

/** Moves the focus to `target` with Tab and Shift+Tab, and with arrow keys inside its group. */
export async function focusWithKeyboard(target: Locator) {
  await expect(target).toBeVisible();
  await expect(target).toBeEnabled();
  for (let keyCount = 0; keyCount < MAX_KEY_COUNT; keyCount++) {
    const key = await target.evaluate(findNextKey, CONTROL_SELECTOR);
    if (!key) return;
    await target.page().keyboard.press(key);
  }
  throw new Error(`${target} did not receive the focus within ${MAX_KEY_COUNT} key presses`);
}

async function activateWithKeyboard(target: Locator, pressCount = 1) {
  await focusWithKeyboard(target);
  const page = target.page();
  const isCheckable = await page.evaluate(
    (selector) => document.activeElement.matches(selector),
    CHECKABLE_SELECTOR,
  );
  for (let index = 0; index < pressCount; index++) await page.keyboard.press(isCheckable ? 'Space' : 'Enter');
}

/**
 * Makes the locators of this worker reach and activate their control by keyboard, so that the
 * journeys run unchanged. A click on a chart, a hover and `page.mouse` test gestures, and stay.
 */
export async function replacePointerActions(browser: Browser) {
  const page = await browser.newPage();
  const prototype: Locator = Object.getPrototypeOf(page.locator('html'));
  await page.close();
  const { click, fill } = prototype;
  const keyboardActions: Partial<Locator> & ThisType<Locator> = {
    async click(options) {
      const isChart = (await this.getAttribute('data-testid'))?.endsWith('-chart');
      await (isChart ? click.call(this, options) : activateWithKeyboard(this));
    },
    dblclick() {
      return activateWithKeyboard(this, 2);
    },
    async check() {
      if (!(await this.isChecked())) await activateWithKeyboard(this);
    },
    async uncheck() {
      if (await this.isChecked()) await activateWithKeyboard(this);
    },
    async fill(value, options) {
      await focusWithKeyboard(this);
      await fill.call(this, value, options);
    },
  };
  Object.assign(prototype, keyboardActions);
}
