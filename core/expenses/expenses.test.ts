import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addCalendarDays } from '../dates/calendarDate';
import { toDecimalAmount } from '../money/amount';
import { calculateBudgetProgress } from './budget';
import { filterLedger, searchLedger } from './filter';
import { buildLedger, mapPetNames, restrictToPet, sumHundredths } from './ledger';
import { listLifetimeCosts } from './lifetime';
import { changePeriodUnit, listChartPeriods, shiftPeriod } from './periods';
import { calculateStatistics } from './statistics';
import { sumByCurrency } from './totals';

const TODAY = '2027-03-10';
const PET_IDS = ['cat', 'dog', 'bird'];

function createExpense(fields = {}) {
  return {
    type: 'expense',
    id: 'expense',
    authorId: 'user',
    amount: '10.00',
    currency: 'USD',
    date: TODAY,
    category: 'food',
    note: '',
    petIds: ['cat'],
    petNames: {},
    ...fields,
  };
}

function createPortion(fields = {}) {
  return createExpense({ type: 'expensePortion', space: 'cat', authorId: 'carer', ...fields });
}

function createLedger(expenses, portions = []) {
  return buildLedger(expenses.map(createExpense), portions.map(createPortion), 'user', 'USD');
}

const expensesArbitrary = fc
  .array(
    fc.record({
      amount: fc.integer({ min: 1, max: 99_999_999 }).map(toDecimalAmount),
      date: fc.integer({ min: -90, max: 40 }).map((offset) => addCalendarDays(TODAY, offset)),
      category: fc.constantFrom('food', 'vet', 'Tank'),
      petIds: fc.shuffledSubarray(PET_IDS, { minLength: 1 }),
    }),
    { maxLength: 40 },
  )
  .map((expenses) => expenses.sort((left, right) => right.date.localeCompare(left.date)));

describe('ledger', () => {
  test('the first pet of the list takes the remainder of a split', () => {
    expect(createLedger([{ petIds: ['dog', 'cat', 'bird'] }])[0].portions).toEqual([
      { petId: 'dog', hundredths: 334 },
      { petId: 'cat', hundredths: 333 },
      { petId: 'bird', hundredths: 333 },
    ]);
  });

  test('an author counts their expense and not its portions', () => {
    expect(sumHundredths(createLedger([{}], [{ authorId: 'user' }]))).toBe(1000);
  });

  test('two portions of another member’s expense are one entry', () => {
    expect(createLedger([], [{ space: 'cat' }, { space: 'dog' }])).toMatchObject([{ hundredths: 2000 }]);
  });

  test('a frozen portion in another currency stays a separate entry', () => {
    expect(createLedger([], [{ space: 'cat' }, { space: 'dog', currency: 'EUR' }])).toHaveLength(2);
  });

  test('different currencies are never added', () => {
    expect(sumByCurrency(createLedger([{}, { currency: 'EUR' }, { currency: null }]))).toEqual([
      { key: 'USD', hundredths: 2000 },
      { key: 'EUR', hundredths: 1000 },
    ]);
  });

  test('a deleted pet keeps the name on its newest expense', () => {
    const expenses = [{ petNames: { cat: 'Miso' } }, { petNames: { cat: 'Kitten' } }].map(createExpense);
    expect(mapPetNames(expenses, []).get('cat')).toBe('Miso');
  });

  test('the totals under each pet filter add up to the unfiltered total', () => {
    fc.assert(
      fc.property(expensesArbitrary, (expenses) => {
        const ledger = createLedger(expenses);
        expect(sumHundredths(PET_IDS.flatMap((petId) => restrictToPet(ledger, petId)))).toBe(
          sumHundredths(ledger),
        );
      }),
    );
  });
});

describe('search', () => {
  test('an amount range includes both ends', () => {
    const ledger = createLedger(['4.99', '5.00', '8.00', '8.01'].map((amount) => ({ amount })));
    expect(filterLedger(ledger, { minHundredths: 500, maxHundredths: 800 })).toEqual(ledger.slice(1, 3));
  });

  test.each([
    ['pate', 'PÂTÉ'],
    ['驱虫', '体内驱虫'],
    ['food wet', 'Wet, 24 cans'],
  ])('%j finds a food expense with the note %j', (query, note) => {
    const ledger = createLedger([{ note }, { note: 'Kibble' }]);
    expect(searchLedger(ledger, query, (category) => category)).toEqual([ledger[0]]);
  });
});

describe('statistics', () => {
  test.each(['byPet', 'byCategory', 'byPeriod', 'byAuthor'])(
    '%s adds up to the sum of the period’s amounts',
    (breakdown) => {
      fc.assert(
        fc.property(expensesArbitrary, fc.constantFrom('2027', '2027-02', '2027-03'), (expenses, period) => {
          const expected = expenses
            .filter(({ date }) => date.startsWith(period))
            .reduce((sum, { amount }) => sum + Number(amount.replace('.', '')), 0);
          expect(sumHundredths(calculateStatistics(createLedger(expenses), period, TODAY)[breakdown])).toBe(
            expected,
          );
        }),
      );
    },
  );

  test('an expense on 1 March counts in March west of UTC', () => {
    const { byPeriod } = calculateStatistics(createLedger([{ date: '2027-03-01' }]), '2027-03', TODAY);
    expect(byPeriod[0]).toEqual({ key: '2027-03-01', hundredths: 1000 });
  });

  test('a month in progress is compared with the same days of the previous month', () => {
    const ledger = createLedger([
      {},
      { date: '2027-02-11', amount: '50.00' },
      { date: '2027-02-10', amount: '4.00' },
    ]);
    expect(calculateStatistics(ledger, '2027-03', TODAY).differenceHundredths).toBe(600);
  });

  test('a finished February is compared with all of January', () => {
    const ledger = createLedger([{ date: '2027-01-31' }]);
    expect(calculateStatistics(ledger, '2027-02', TODAY).differenceHundredths).toBe(-1000);
  });

  test.each([
    [null, 2000],
    ['2026-12-20', 4000],
  ])('the monthly average of a pet with death date %s is %i', (deathDate, monthlyHundredths) => {
    const ledger = createLedger([{ date: '2026-10-31', amount: '120.00' }]);
    expect(listLifetimeCosts(ledger, [{ id: 'cat', deathDate }], TODAY)).toMatchObject([
      { monthlyHundredths },
    ]);
  });

  test('a budget ignores other currencies', () => {
    const ledger = createLedger([{}, { currency: 'EUR' }]);
    expect(calculateBudgetProgress({ amount: '25.00', currency: 'USD' }, ledger).remainingHundredths).toBe(
      1500,
    );
  });
});

describe('periods', () => {
  test.each([
    ['2027', '2026'],
    ['2027-01', '2026-12'],
    ['2028-03-01', '2028-02-29'],
  ])('the period before %s is %s', (period, expected) => {
    expect(shiftPeriod(period, -1)).toBe(expected);
  });

  test('February of a leap year has 29 bars', () => {
    expect(listChartPeriods('2028-02')).toHaveLength(29);
  });

  test('changing the unit stays in the year that is shown', () => {
    expect(changePeriodUnit('2025', 'month', TODAY)).toBe('2025-01');
  });
});
