import { randomUUID } from 'node:crypto';
import { toInstant } from '@pawmanac/core/dates/calendarDate';
import type { EntityType } from '@pawmanac/core/entities/registry';
import { HOUR_MS } from '@pawmanac/core/limits';
import type { RowData, Write } from '@pawmanac/core/sync/protocol';
import { applyWrites } from '@pawmanac/server/sync/push';
import { getDateDaysAgo, type DemoHousehold } from './household';

const HISTORY_DAYS = 10;
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

function buildWrite(type: EntityType, space: string, set: RowData): Write {
  return { type, space, row: randomUUID(), set };
}

/** A meal and a dose at `time` on each recent day. The last two hours are left for the user to log. */
function buildRoutine(catId: string, medicineId: string, time: string): Write[] {
  return Array.from({ length: HISTORY_DAYS + 1 }, (_, daysAgo) => toInstant(getDateDaysAgo(daysAgo), time))
    .filter((at) => Date.parse(at) < Date.now() - 2 * HOUR_MS)
    .flatMap((at) => [
      buildWrite('feedLog', catId, { at, food: 'Diabetic kibble', grams: 30 }),
      buildWrite('completion', catId, {
        taskType: 'medicine',
        taskId: medicineId,
        dueAt: at,
        at,
        title: 'Insulin',
        dose: '2 units',
      }),
    ]);
}

export async function seedCare({ context, owner, carer, catId, dogId }: DemoHousehold): Promise<void> {
  const startDate = getDateDaysAgo(HISTORY_DAYS);
  const insulin = buildWrite('medicine', catId, {
    name: 'Insulin',
    dose: '2 units',
    instructions: 'After she has eaten.',
    timeZone,
    startDate,
    times: ['08:00', '20:00'],
    minGapHours: 10,
    supply: 60,
  });
  const brushing = {
    title: 'Brush teeth',
    fireAt: toInstant(getDateDaysAgo(0), '21:00'),
    timeZone,
    repeat: 'daily',
  };
  await applyWrites(context, owner, [
    insulin,
    ...buildRoutine(catId, insulin.row, '08:00'),
    buildWrite('feedLog', dogId, {
      at: toInstant(getDateDaysAgo(1), '18:00'),
      food: 'Lamb kibble',
      grams: 190,
    }),
    buildWrite('reminder', catId, brushing),
    buildWrite('reminder', dogId, brushing),
    buildWrite('reminder', dogId, {
      title: 'Flea treatment',
      fireAt: toInstant(getDateDaysAgo(-9), '09:00'),
      timeZone,
      repeat: 'monthly',
    }),
    buildWrite('item', owner.id, {
      name: 'Chicken pouches',
      category: 'wetFood',
      qty: 12,
      unit: 'pouches',
      expiresAt: getDateDaysAgo(-120),
    }),
    buildWrite('item', owner.id, {
      name: 'Ear cleaner',
      category: 'grooming',
      unit: 'bottle',
      openedAt: getDateDaysAgo(95),
      useWithinDays: 90,
    }),
    buildWrite('item', owner.id, { name: 'Clumping litter', category: 'litter', qty: 2, unit: 'bags' }),
  ]);
  await applyWrites(context, carer, buildRoutine(catId, insulin.row, '20:00'));
}
