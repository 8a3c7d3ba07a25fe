import { normalizeHeader } from '../csv/headers';
import { LIMITS } from '../limits';
import { isKnownUnit } from './cells/units';

export const LIST_TYPES = ['expense', 'measurement', 'record'] as const;
export type ListType = (typeof LIST_TYPES)[number];

/** Space-separated `normalizeHeader` values, best match first. */
const HEADER_NAMES = {
  date: 'date datetime transactiondate purchasedate paymentdate expensedate visitdate datepaid paidon timestamp day when 日期 交易时间 记录时间 datum fecha data',
  time: 'time timeofday 时间 uhrzeit zeit hora heure',
  pet: 'pet pets petname animal cat dog 宠物 宠物名 宠物名称 tier haustier mascota name 名字',
  note: 'note notes text description details comment comments memo remarks item 备注 说明 内容 notiz beschreibung nota',
  amount:
    'amount total cost totalcost amountpaid spent paid sum price 金额 支出 花费 费用 价格 betrag preis importe montant',
  currency: 'currency 货币 币种 wahrung moneda devise',
  category: 'category expensetype type 分类 类别 类型 kategorie categoria categorie',
  weight: 'weight bodyweight kg lb lbs grams 体重 重量 gewicht peso poids',
  length: 'length bodylength 体长 身长',
  width: 'width bodywidth 体宽',
  shoulder: 'shoulderheight shoulder height 肩高',
  unit: 'unit units 单位 einheit unidad unite',
  recordType: 'type recordtype event category 类型 记录类型 类别 typ tipo',
  value: 'value reading result systolic 数值 读数 收缩压 wert valor valeur',
  diastolic: 'diastolic 舒张压',
  excretionKind: 'urineorfeces 尿液或粪便',
  consistency: 'consistency 性状',
  color: 'color colour 颜色',
};

export type ColumnField = keyof typeof HEADER_NAMES;
export type ColumnIndexes = Partial<Record<ColumnField, number>>;

export const FIELDS_BY_LIST_TYPE: Record<ListType, readonly ColumnField[]> = {
  expense: ['date', 'amount', 'currency', 'category', 'pet', 'note'],
  measurement: ['date', 'time', 'pet', 'weight', 'unit', 'length', 'width', 'shoulder'],
  record: [
    'date',
    'time',
    'pet',
    'recordType',
    'note',
    'value',
    'diastolic',
    'unit',
    'excretionKind',
    'consistency',
    'color',
  ],
};

export const LENGTH_FIELDS: readonly ColumnField[] = ['length', 'width', 'shoulder'];
const MEASURE_FIELDS: readonly ColumnField[] = ['weight', ...LENGTH_FIELDS];
export const NUMBER_FIELDS: readonly ColumnField[] = ['amount', 'value', 'diastolic', ...MEASURE_FIELDS];

const TRAILING_BRACKETS = /^(.+?)[([](.+)[)\]]$/;

/** Splits `Weight (kg)`, `weight_kg`, `weightKg` or `Weight in kg` into the name and its qualifier. */
export function splitHeader(header: string): { name: string; qualifier: string } {
  const text = header.normalize('NFKC').slice(0, LIMITS.nameLength);
  const [, name, qualifier] = TRAILING_BRACKETS.exec(text) ?? [];
  if (name && qualifier) return { name, qualifier: qualifier.trim() };
  const words = text.replace(/([a-z])([A-Z])/g, '$1 $2').split(/ in |[\s_,/-]+/);
  const lastWord = words.pop() ?? '';
  return isKnownUnit(lastWord)
    ? { name: words.join(' ') || text, qualifier: lastWord }
    : { name: text, qualifier: '' };
}

function findFieldColumn(header: readonly string[], field: ColumnField): number | undefined {
  // An unknown qualifier, as in `Amount (cents)`, may change the scale, so the user maps such a column.
  const names = header
    .map(splitHeader)
    .map(({ name, qualifier }) =>
      NUMBER_FIELDS.includes(field) && field !== 'value' && qualifier && !isKnownUnit(qualifier)
        ? ''
        : normalizeHeader(name),
    );
  return HEADER_NAMES[field]
    .split(' ')
    .map((name) => names.indexOf(name))
    .find((index) => index >= 0);
}

const knownNames = new Set(Object.values(HEADER_NAMES).flatMap((names) => names.split(' ')));

export function isKnownColumnName(header: string): boolean {
  return knownNames.has(normalizeHeader(splitHeader(header).name));
}

export function matchColumns(header: readonly string[], listType: ListType): ColumnIndexes {
  const columns: ColumnIndexes = Object.fromEntries(
    FIELDS_BY_LIST_TYPE[listType].map((field) => [field, findFieldColumn(header, field)]),
  );
  return columns.date === undefined
    ? { ...columns, date: findFieldColumn(header, 'time'), time: undefined }
    : columns;
}

export function inferListType(header: readonly string[]): ListType {
  if (findFieldColumn(header, 'amount') !== undefined) return 'expense';
  return MEASURE_FIELDS.some((field) => findFieldColumn(header, field) !== undefined)
    ? 'measurement'
    : 'record';
}

/** Besides the date, a list needs at least one of these columns. */
const CONTENT_FIELDS_BY_LIST_TYPE: Record<ListType, readonly ColumnField[]> = {
  expense: ['amount'],
  measurement: MEASURE_FIELDS,
  record: ['note', 'recordType', 'value'],
};

/** A required field that `columns` does not map, if any. */
export function findMissingField(columns: ColumnIndexes, listType: ListType): ColumnField | undefined {
  if (columns.date === undefined) return 'date';
  const contentFields = CONTENT_FIELDS_BY_LIST_TYPE[listType];
  return contentFields.some((field) => columns[field] !== undefined) ? undefined : contentFields[0];
}

/** The named columns of `header` that `columns` maps to no field. */
export function listUnusedColumnNames(header: readonly string[], columns: ColumnIndexes): string[] {
  return header.filter((name, index) => name && !Object.values(columns).includes(index));
}
