import type { Entity } from '@pawmanac/core/entities/entity';
import type { LedgerFilter } from '@pawmanac/core/expenses/filter';
import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';
import { ExpenseQuickAction } from './ExpenseQuickAction';

declare module '@/lib/features' {
  interface ScreenParams {
    ExpenseStatistics: { petId: string } | undefined;
  }
  interface SheetProps {
    /** Edits `expense`, or adds one that is prefilled from `template` or for `petId`. */
    expense: { expense?: Entity<'expense'>; template?: Entity<'expense'>; petId?: string };
    expenseDetail: { expenseId: string; spaceId: string };
    expenseEntries: { title: string; petId: string | undefined; filter: LedgerFilter };
    budget: { petId: string | undefined };
    currency: { selected: string; onSelect: (currency: string) => void };
  }
}

export const expensesFeature: Feature = {
  tabs: [
    {
      name: 'Expenses',
      path: 'expenses',
      order: 20,
      labelKey: 'expenses.title',
      icon: 'wallet-outline',
      activeIcon: 'wallet',
      component: deferComponent('ExpensesView'),
    },
  ],
  petTabs: [
    {
      name: 'PetExpenses',
      path: 'expenses',
      order: 30,
      labelKey: 'expenses.title',
      component: deferComponent('PetExpensesTab'),
    },
  ],
  screens: {
    ExpenseStatistics: {
      path: 'expenses/statistics',
      component: deferComponent('StatisticsView'),
    },
  },
  sheets: {
    expense: deferComponent('ExpenseSheet'),
    expenseDetail: deferComponent('ExpenseDetailSheet'),
    expenseEntries: deferComponent('ExpenseEntriesSheet'),
    budget: deferComponent('BudgetSheet'),
    currency: deferComponent('CurrencySheet'),
  },
  slots: {
    quickActions: [{ order: 40, component: ExpenseQuickAction }],
    profilePreferences: [{ order: 20, component: deferComponent('CurrencyRow') }],
  },
};
