import { parseInput } from '@pawmanac/core/entities/validate';
import { checkHasMeasure } from '@pawmanac/core/health/measurementRules';
import { healthDefinitions } from '@pawmanac/core/health/schemas';
import { BUILT_IN_TYPES } from '@pawmanac/core/records/builtInTypes';
import { assertNoViolation, type RestMappings } from '../mapping';

export const diaryMappings: RestMappings = {
  measurement: {
    splitBody(fields, { current }) {
      const measurement = parseInput(healthDefinitions.measurement.schema, { ...current?.data, ...fields });
      assertNoViolation(checkHasMeasure(measurement));
      return { fields, writes: [] };
    },
  },
  recordType: {
    appliesToEveryPet: true,
    fixedResources: BUILT_IN_TYPES.map(({ id, name, units }) => ({
      id,
      ownerId: null,
      name,
      hasValue: units.length > 0,
      unit: units[0] ?? null,
      builtIn: true,
    })),
    readFields: (rows) => rows.map(() => ({ builtIn: false })),
    isUnlisted: ({ data }) => data.archived === true,
  },
};
