import type { User } from '@pawmanac/core/accounts/user';
import { addCalendarDays, toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { ServerContext } from '@pawmanac/server/context';

export const DEMO_EMAILS = {
  owner: 'owner@pawmanac.test',
  carer: 'carer@pawmanac.test',
  operator: 'operator@pawmanac.test',
};

/** What each feature's demo data is added to. The carer shares the cat. */
export interface DemoHousehold {
  context: ServerContext;
  owner: User;
  carer: User;
  catId: string;
  dogId: string;
}

export function getDateDaysAgo(dayCount: number): string {
  return addCalendarDays(toCalendarDate(Date.now()), -dayCount);
}
