export const REPEATS = ['none', 'hourly', 'daily', 'weekly', 'monthly', 'yearly'] as const;

export type Repeat = (typeof REPEATS)[number];

export const CARE_LIMITS = {
  repeatInterval: 999,
  timesPerDay: 12,
  pastSchedules: 100,
} as const;
