import { expect, type Page } from '@playwright/test';
import { fillField, getButton, listTextsByPosition, saveSheet } from './actions';

const DRAG_ACTIVATION_MS = 800;

export async function addPet(page: Page, name: string, fields: Record<string, string> = {}) {
  await getButton(page, 'Add pet').click();
  for (const [label, value] of Object.entries({ Name: name, ...fields })) await fillField(page, label, value);
  await saveSheet(page);
}

export function listPetNames(page: Page) {
  return listTextsByPosition(page.getByTestId('pet-name'));
}

export async function dragPetToTop(page: Page, name: string) {
  const list = page.getByTestId('sortable-pets');
  await list.getByText(name, { exact: true }).hover();
  const { x, y } = await list.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await page.mouse.move(x + 150, y, { steps: 25 });
  await expect.poll(async () => (await listPetNames(page))[0]).toBe(name);
  await page.mouse.up();
}
