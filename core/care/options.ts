export const REPEATS = ['none', 'hourly', 'daily', 'weekly', 'monthly', 'yearly'] as const;

export type Repeat = (typeof REPEATS)[number];

export const ITEM_CATEGORIES = [
  'dryFood',
  'wetFood',
  'treats',
  'medicine',
  'supplements',
  'parasiteControl',
  'litter',
  'grooming',
  'dental',
  'cleaning',
  'toys',
  'gear',
  'other',
] as const;

export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const DEFAULT_REMIND_DAYS_BEFORE = 7;

export const CARE_LIMITS = {
  repeatInterval: 999,
  timesPerDay: 12,
  pastSchedules: 100,
} as const;
