import { suggestNextDueDate } from '@pawmanac/core/care/nextDue';
import { beforeAll, expect, test } from 'vitest';
import { createAccount } from '../support/account';
import { registerSuiteServer } from '../support/suiteServer';

const server = registerSuiteServer('memory');
let intervals;

beforeAll(async () => {
  intervals = await (await createAccount(server)).listItems('/care-intervals');
});

test.each([
  ['cat', 'vaccine', '2020-01-01', 'Rabies booster', '2028-01-08'],
  ['cat', 'vaccine', '2020-01-01', 'FVRCP', '2030-01-08'],
  ['cat', 'vaccine', '2020-01-01', '', '2028-01-08'],
  ['cat', 'vaccine', '2026-11-01', '', '2027-01-29'],
  ['cat', 'vaccine', '2026-09-01', 'FVRCP', '2028-01-08'],
  ['dog', 'vaccine', '2026-10-01', '狂犬疫苗', '2028-01-08'],
  ['dog', 'deworming', '2026-12-10', '', '2027-01-22'],
  ['dog', 'deworming', '2026-10-01', '', '2027-02-08'],
  ['dog', 'deworming', null, '', '2027-04-08'],
  ['other', 'deworming', null, '', undefined],
])(
  'a %s with a %s record, born %s, noted %j, is next due on %s',
  (species, kind, birthDate, text, expected) => {
    expect(suggestNextDueDate({ species, kind, birthDate, text, date: '2027-01-08' }, intervals)).toBe(
      expected,
    );
  },
);
