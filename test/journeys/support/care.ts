import { addRepeatUnits } from '@pawmanac/core/care/recurrence';
import { resolveWallTime, toZonedDate } from '@pawmanac/core/care/zonedTime';
import type { Locator, Page } from '@playwright/test';
import { createAccount, setCarer, type TestAccount } from '../../support/account';
import { buildMedicineWrite } from '../../support/care';
import type { TestServer } from '../../support/server';

function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  if (hoursBehindUtc === 0) return 'UTC';
  return `Etc/GMT${hoursBehindUtc > 0 ? '+' : ''}${hoursBehindUtc}`;
}

/** A zone in which it is between 12:00 and 13:00, so that 08:00 has passed and 20:00 has not. */
export const MIDDAY_TIME_ZONE = getMiddayTimeZone();

export function getDateInDays(dayCount: number) {
  return addRepeatUnits(toZonedDate(Date.now(), MIDDAY_TIME_ZONE), 'daily', dayCount);
}

export function getInstantInDays(dayCount: number, time: string) {
  return new Date(resolveWallTime(getDateInDays(dayCount), time, MIDDAY_TIME_ZONE)).toISOString();
}

export function getCareRow(scope: Page | Locator, text: string | RegExp) {
  return scope.getByTestId('care-row').filter({ hasText: text, visible: true });
}

export function createReminder(account: TestAccount, petId: string, fields = {}) {
  const fireAt = getInstantInDays(0, '08:00');
  return account.createResource('/reminders', {
    petId,
    title: 'Brush',
    fireAt,
    timeZone: MIDDAY_TIME_ZONE,
    ...fields,
  });
}

export async function createMedicine(account: TestAccount, petId: string, fields = {}) {
  const write = buildMedicineWrite(petId, {
    timeZone: MIDDAY_TIME_ZONE,
    startDate: getDateInDays(0),
    ...fields,
  });
  await account.pushWrites([write]);
  return write.row;
}

export async function createSharedPet(server: TestServer) {
  const owner = await createAccount(server, { displayName: 'Test owner' });
  const carer = await createAccount(server, { displayName: 'Test carer' });
  const pet = await owner.createPet({ dailyFeedG: 60 });
  await setCarer(server, pet.id, carer);
  return { owner, carer, pet };
}
