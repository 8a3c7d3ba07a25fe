import type { ParseKeys } from 'i18next';
import { chooseFiles, chooseOption, getButton } from '../journeys/support/actions';
import type { TourSession } from './fixtures';

export type TourStep = (session: TourSession) => Promise<void>;

export function pressButton(labelKey: ParseKeys, values = {}): TourStep {
  return ({ page, t }) => getButton(page, t(labelKey, values)).first().click();
}

/** Presses the first button whose name contains `text`, which is the user's own and so is not translated. */
export function pressEntry(text: string | RegExp): TourStep {
  return ({ page }) => page.getByRole('button', { name: text }).first().click();
}

/** Presses a row, whose name also has a caption or a value. */
export function pressRow(titleKey: ParseKeys): TourStep {
  return (session) => pressEntry(session.t(titleKey))(session);
}

export function selectTab(labelKey: ParseKeys): TourStep {
  return ({ page, t }) => page.getByRole('tab', { name: t(labelKey) }).click();
}

export function selectOption(labelKey: ParseKeys): TourStep {
  return ({ page, t }) => chooseOption(page, t(labelKey));
}

export function submitText(labelKey: ParseKeys, text: string): TourStep {
  return async ({ page, t }) => {
    await page.getByLabel(t(labelKey), { exact: true }).fill(text);
    await page.keyboard.press('Enter');
  };
}

export function chooseFile(labelKey: ParseKeys, filePath: string): TourStep {
  return ({ page, t }) => chooseFiles(page, t(labelKey), filePath);
}

export function waitForButton(labelKey: ParseKeys): TourStep {
  return ({ page, t }) => getButton(page, t(labelKey)).first().waitFor();
}
