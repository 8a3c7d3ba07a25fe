import { getReminderSchedule } from '@pawmanac/core/care/tasks';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import { MEASURES } from '@pawmanac/core/health/measurements';
import { toHundredths } from '@pawmanac/core/money/amount';
import type { ImportEntry, ListType } from '@pawmanac/core/spreadsheets/model';
import type { UnitPreferences } from '@pawmanac/core/units/preferences';
import type { Tone } from '@/constants/themes';
import { describeOutcome } from '../care/completionDisplay';
import { CARE_APPEARANCE, describeSchedule, formatDayAndTime } from '../care/display';
import { describeExpiry, describeItem, toCategoryOption } from '../care/itemDisplay';
import { getCategoryAppearance, getCategoryName } from '../expenses/categories';
import { formatCalendarDate, formatInstant, formatNumber, joinDetails } from '../format';
import { formatMeasure, formatMeasuredAt } from '../health/display';
import { i18n } from '../i18n';
import type { SubjectIconName } from '../icons';
import { formatGrams, formatUnitPrice, GROUP_BADGES, joinNames, KIND_ICONS } from '../kitchen/display';
import type { PricePreferences } from '../kitchen/priceField';
import { formatMoney } from '../money';
import { SPECIES_ICONS } from '../pets/display';
import { formatRecordValue } from '../records/display';
import type { RecordTypeOption } from '../records/recordTypes';
import { LIST_APPEARANCES } from './lists';

interface DisplayContext extends PricePreferences {
  today: string;
  units: UnitPreferences;
  /** Of the entry's space. */
  petName: string | undefined;
  /** The record types and ingredients that the import creates. */
  newNameById: ReadonlyMap<string, string>;
  getRecordType: (typeId: string) => RecordTypeOption;
  getIngredient: (ingredientId: string) => { name: string };
}

interface EntryDescription {
  title: string;
  caption: string;
  value?: string;
  icon?: SubjectIconName;
  tone?: Tone;
}

const DESCRIBERS: {
  [Type in ListType]: (data: EntityData<Type>, context: DisplayContext) => EntryDescription;
} = {
  pet: ({ name, species, breed, sex, birthDate, chipNo }) => ({
    icon: SPECIES_ICONS[species],
    title: name,
    caption: joinDetails([
      i18n.t(`pets.species.${species}`),
      breed,
      sex !== 'unknown' && i18n.t(`pets.sexes.${sex}`),
      birthDate && formatCalendarDate(birthDate),
      chipNo,
    ]),
  }),
  expense: ({ amount, currency, date, category, petNames, note }, context) => ({
    ...getCategoryAppearance(category),
    title: getCategoryName(i18n.t, category),
    caption: joinDetails([formatCalendarDate(date), joinNames(Object.values(petNames)), note]),
    value: formatMoney(toHundredths(amount), currency ?? context.currency),
  }),
  measurement: (measurement, { units, petName }) => ({
    title: joinDetails(MEASURES.map((measure) => formatMeasure(measure, measurement[measure], units))),
    caption: joinDetails([formatMeasuredAt(measurement), petName]),
  }),
  record(record, { getRecordType, newNameById, petName }) {
    const recordType = getRecordType(record.typeId);
    return {
      icon: recordType.icon,
      tone: recordType.tone,
      title: joinDetails([
        newNameById.get(record.typeId) ?? recordType.name,
        formatRecordValue(record, recordType),
      ]),
      caption: joinDetails([formatInstant(record.at, 'dateTime'), petName, record.text]),
    };
  },
  feedLog: ({ at, food, grams }, { petName }) => ({
    title: food || i18n.t('feedLogs.meal'),
    caption: joinDetails([formatInstant(at, 'dateTime'), petName]),
    value: formatGrams(grams),
  }),
  medicine: (medicine, { petName }) => ({
    title: joinDetails([medicine.name, medicine.dose]),
    caption: joinDetails([petName, describeSchedule(medicine)]),
  }),
  reminder(reminder, { petName }) {
    const schedule = getReminderSchedule(reminder);
    const start = i18n.t('spreadsheets.preview.startDate', { date: formatCalendarDate(schedule.startDate) });
    return {
      title: reminder.title,
      caption: joinDetails([petName, reminder.repeat !== 'none' && start, describeSchedule(schedule)]),
    };
  },
  completion(completion, { petName }) {
    const { at, dueAt, title, dose, taskType } = completion;
    return {
      ...CARE_APPEARANCE[taskType],
      title: joinDetails([title, dose]),
      caption: joinDetails([
        formatInstant(at, 'dateTime'),
        petName,
        describeOutcome(completion),
        dueAt && i18n.t('agenda.dueAt', { time: formatDayAndTime(dueAt, toCalendarDate(at)) }),
      ]),
    };
  },
  item(item, { today }) {
    const { icon, tone } = toCategoryOption(item.category);
    return {
      icon,
      tone,
      title: item.name,
      caption: joinDetails([describeItem(item), describeExpiry(item, today)]),
    };
  },
  ingredient: ({ name, group, pricePerKg, currency, kcalPer100g }, context) => ({
    ...GROUP_BADGES[group],
    title: name,
    caption: joinDetails([
      group !== 'other' && i18n.t(`kitchen.groups.${group}`),
      pricePerKg && formatUnitPrice(pricePerKg, currency ?? context.currency, context.priceUnit),
      kcalPer100g !== null && i18n.t('kitchen.foods.energy', { kcal: formatNumber(kcalPer100g, 0) }),
    ]),
  }),
  recipe: ({ name, kind, lines, servings }, { getIngredient, newNameById }) => ({
    icon: KIND_ICONS[kind],
    title: joinDetails([name, i18n.t('kitchen.days', { count: servings })]),
    caption: joinDetails(
      lines.map(
        ({ ingredientId: id, grams }) =>
          `${newNameById.get(id) ?? getIngredient(id).name} ${formatGrams(grams)}`,
      ),
    ),
  }),
  batch: ({ name, at, lines }) => ({
    title: joinDetails([name, formatInstant(at, 'date')]),
    caption: joinDetails(lines.map((line) => `${line.name} ${formatGrams(line.grams)}`)),
  }),
};

/** What the import preview shows for `entry`. */
export function describeEntry<Type extends ListType>(
  entry: ImportEntry<Type>,
  context: DisplayContext,
): EntryDescription {
  return {
    ...LIST_APPEARANCES[entry.type],
    value: entry.stockGrams ? formatGrams(entry.stockGrams) : undefined,
    ...DESCRIBERS[entry.type](entry.data, context),
  };
}
