import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityType } from '@pawmanac/core/entities/registry';
import { toHundredths } from '@pawmanac/core/money/amount';
import type { UnitPreferences } from '@pawmanac/core/units/preferences';
import type { Tone } from '@/constants/themes';
import { getCategoryName } from '../expenses/categories';
import { formatCalendarDate, formatInstant, formatQuantity, joinDetails } from '../format';
import { formatMeasure } from '../health/display';
import { i18n } from '../i18n';
import type { SubjectIconName } from '../icons';
import { formatMoney } from '../money';
import { formatRecordValue } from '../records/display';
import type { RecordTypeOption } from '../records/recordTypes';

/** Preferences and server-written rows, which users never delete. Any other type must be described below. */
type PermanentType =
  'settings' | 'petOrder' | 'mute' | 'snooze' | 'vitalRange' | 'cardDetails' | 'expensePortion' | 'handover';
type RestorableType = Exclude<EntityType, PermanentType>;
export type RestorableEntity = Entity<RestorableType>;

interface Appearance {
  icon: SubjectIconName;
  tone: Tone;
}

export interface DeletedDescription extends Appearance {
  title: string;
  details: string;
}

interface DisplayContext {
  getRecordType: (typeId: string) => RecordTypeOption;
  findPetName: (spaceId: string) => string | undefined;
  findIngredientName: (ingredientId: string) => string | undefined;
  units: UnitPreferences;
  currency: string;
}

const APPEARANCE_BY_TYPE: Record<RestorableType, Appearance> = {
  pet: { icon: 'paw', tone: 'brand' },
  record: { icon: 'note-text', tone: 'care' },
  recordType: { icon: 'shape', tone: 'neutral' },
  measurement: { icon: 'scale', tone: 'measure' },
  reminder: { icon: 'bell', tone: 'care' },
  medicine: { icon: 'pill', tone: 'medicine' },
  completion: { icon: 'check-circle', tone: 'care' },
  feedLog: { icon: 'bowl', tone: 'food' },
  item: { icon: 'package-variant', tone: 'care' },
  expense: { icon: 'wallet', tone: 'care' },
  budget: { icon: 'piggy-bank', tone: 'care' },
  ingredient: { icon: 'food-drumstick', tone: 'food' },
  recipe: { icon: 'chef-hat', tone: 'food' },
  stockMovement: { icon: 'fridge', tone: 'food' },
  batch: { icon: 'pot-steam', tone: 'food' },
};

export const RESTORABLE_TYPES = Object.keys(APPEARANCE_BY_TYPE) as RestorableType[];

const MAX_TITLE_CHARACTERS = 60;

function formatGrams(value: number): string {
  return formatQuantity({ value, unit: 'g' });
}

/** What the user entered; empty if the entity has nothing to show besides its type and date. */
function describeContent(
  entity: RestorableEntity,
  { getRecordType, findIngredientName, units, currency }: DisplayContext,
): string {
  switch (entity.type) {
    case 'record':
      return joinDetails([formatRecordValue(entity, getRecordType(entity.typeId)), entity.text]);
    case 'measurement':
      return formatMeasure('weightKg', entity.weightKg, units);
    case 'feedLog':
      return joinDetails([entity.food, formatGrams(entity.grams)]);
    case 'stockMovement':
      return joinDetails([findIngredientName(entity.ingredientId), formatGrams(entity.grams)]);
    case 'expense':
      return joinDetails([
        formatMoney(toHundredths(entity.amount), entity.currency ?? currency),
        entity.note || getCategoryName(i18n.t, entity.category),
      ]);
    case 'budget':
      return formatMoney(toHundredths(entity.amount), entity.currency);
    case 'reminder':
    case 'completion':
      return entity.title;
    default:
      return entity.name;
  }
}

function truncateTitle(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, MAX_TITLE_CHARACTERS).join('') + (characters.length > MAX_TITLE_CHARACTERS ? '…' : '')
  );
}

function formatEntityDate(entity: RestorableEntity): string | undefined {
  if ('date' in entity) return formatCalendarDate(entity.date);
  return 'at' in entity ? formatInstant(entity.at, 'date') : undefined;
}

export function describeDeleted(entity: RestorableEntity, context: DisplayContext): DeletedDescription {
  const {
    icon,
    tone,
    name: typeName,
  } = entity.type === 'record'
    ? context.getRecordType(entity.typeId)
    : { ...APPEARANCE_BY_TYPE[entity.type], name: i18n.t(`recentlyDeleted.types.${entity.type}`) };
  const content = truncateTitle(describeContent(entity, context));
  return {
    icon,
    tone,
    title: content || typeName,
    details: joinDetails([content && typeName, formatEntityDate(entity), context.findPetName(entity.space)]),
  };
}
