import type { Entity } from '@pawmanac/core/entities/entity';
import { BUILT_IN_TYPES, type BuiltInTypeKey } from '@pawmanac/core/records/builtInTypes';
import type { UnitPreferences } from '@pawmanac/core/units/preferences';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/themes';
import type { SubjectIconName } from '../icons';

/** A built-in or custom type, as screens show it. */
export interface RecordTypeOption {
  id: string;
  name: string;
  icon: SubjectIconName;
  tone: Tone;
  hasValue: boolean;
  /** The user's preferred unit first. */
  units: readonly string[];
  /** The unit of a record whose `unit` is null; it does not depend on the user's preference. */
  defaultUnit: string;
  builtInKey?: BuiltInTypeKey;
  /** Its records still open, but forms do not offer it. */
  isArchived: boolean;
}

export interface RecordTypes {
  /** Built-in types, then custom ones by name, archived ones included. */
  options: RecordTypeOption[];
  getType: (typeId: string) => RecordTypeOption;
}

const APPEARANCE_BY_KEY: Record<BuiltInTypeKey, Pick<RecordTypeOption, 'icon' | 'tone'>> = {
  vaccine: { icon: 'needle', tone: 'vaccine' },
  checkUp: { icon: 'stethoscope', tone: 'care' },
  medical: { icon: 'medical-bag', tone: 'medicine' },
  deworming: { icon: 'shield-bug', tone: 'medicine' },
  care: { icon: 'content-cut', tone: 'care' },
  pregnancy: { icon: 'baby-bottle', tone: 'vaccine' },
  note: { icon: 'note-text', tone: 'brand' },
  majorEvent: { icon: 'star', tone: 'brand' },
  excretion: { icon: 'emoticon-poop', tone: 'care' },
  bloodGlucose: { icon: 'water', tone: 'measure' },
  heartRate: { icon: 'heart-pulse', tone: 'measure' },
  bloodOxygen: { icon: 'water-percent', tone: 'measure' },
  temperature: { icon: 'thermometer', tone: 'measure' },
  bloodPressure: { icon: 'gauge', tone: 'measure' },
  respiratoryRate: { icon: 'lungs', tone: 'measure' },
};

function sortPreferredFirst(units: readonly string[], preferences: UnitPreferences): string[] {
  const preferredUnits: string[] = Object.values(preferences);
  return [
    ...units.filter((unit) => preferredUnits.includes(unit)),
    ...units.filter((unit) => !preferredUnits.includes(unit)),
  ];
}

export function listBuiltInOptions(t: TFunction, preferences: UnitPreferences): RecordTypeOption[] {
  return BUILT_IN_TYPES.map(({ id, key, units }) => ({
    id,
    name: t(`records.types.${key}`),
    ...APPEARANCE_BY_KEY[key],
    hasValue: units.length > 0,
    units: sortPreferredFirst(units, preferences),
    defaultUnit: units[0] ?? '',
    builtInKey: key,
    isArchived: false,
  }));
}

export function toCustomOption({
  id,
  name,
  hasValue,
  unit,
  archived,
  deleted,
}: Pick<
  Entity<'recordType'>,
  'id' | 'name' | 'hasValue' | 'unit' | 'archived' | 'deleted'
>): RecordTypeOption {
  return {
    id,
    name,
    icon: hasValue ? 'chart-line' : 'tag',
    tone: hasValue ? 'measure' : 'neutral',
    hasValue,
    units: hasValue && unit ? [unit] : [],
    defaultUnit: unit ?? '',
    isArchived: Boolean(archived || deleted),
  };
}
