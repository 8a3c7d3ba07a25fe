import type { EntityPolicies } from '../entities/policy';

export const recordPolicies = {
  record: {
    spaceKind: 'pet',
    writer: 'author',
    linkedFields: [['typeId', 'value', 'unit', 'diastolic']],
    setFields: ['mediaKeys'],
    elementNames: { field: 'documentNames', setField: 'mediaKeys' },
    mediaFields: ['mediaKeys'],
    timeField: 'at',
    restPath: 'records',
  },
  recordType: {
    spaceKind: 'user',
    writer: 'author',
    linkedFields: [['hasValue', 'unit']],
    restPath: 'record-types',
  },
} satisfies EntityPolicies;
