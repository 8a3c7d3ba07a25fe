import type { EntityPolicies } from '../entities/policy';

export const carePolicies = {
  reminder: { spaceKind: 'either', writer: 'author', restPath: 'reminders' },
  medicine: {
    spaceKind: 'pet',
    writer: 'author',
    linkedFields: [
      ['timeZone', 'startDate', 'times', 'repeat', 'interval', 'endDate', 'pastSchedules'],
      ['supply', 'supplyCountedAt'],
    ],
  },
  /** One person's answer to one occurrence. For a medicine, this is the dose. */
  completion: { spaceKind: 'either', writer: 'author', timeField: 'at' },
  feedLog: { spaceKind: 'pet', writer: 'author', timeField: 'at', restPath: 'feed-logs' },
  item: { spaceKind: 'user', writer: 'author', restPath: 'items' },
  mute: { spaceKind: 'user', writer: 'author' },
  snooze: { spaceKind: 'user', writer: 'author', linkedFields: [['dueAt', 'until']] },
  /** The owner's open offer of the pet to a member. */
  handover: { spaceKind: 'pet', writer: 'server' },
} satisfies EntityPolicies;
