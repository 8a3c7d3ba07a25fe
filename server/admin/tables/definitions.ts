import { AppError } from '@pawmanac/core/errors';
import { TABOO_CONDITIONS, TABOO_SEVERITIES } from '@pawmanac/core/kitchen/options';
import { SPECIES } from '@pawmanac/core/pets/options';
import type { Field } from './fields';

/** How the table editor presents a catalogue. The catalogue's schema in core decides what is valid. */
export interface TableDefinition {
  name: 'taboos' | 'weight-refs' | 'drugs' | 'coupons';
  title: string;
  itemName: string;
  summary: string;
  fields: readonly Field[];
}

const PRIMARY = { isRequired: true, isListed: true, isKey: true };
const ONE_PER_LINE = 'One per line.';

export const TABLES: readonly TableDefinition[] = [
  {
    name: 'taboos',
    title: 'Taboo foods',
    itemName: 'taboo food',
    summary: 'Foods that pets must not eat. The app also checks recipes against these names.',
    fields: [
      { name: 'food', label: 'Food', kind: 'text', ...PRIMARY },
      { name: 'foodZh', label: 'Food in Chinese', kind: 'text' },
      { name: 'species', label: 'Species', kind: 'choices', options: SPECIES, ...PRIMARY },
      {
        name: 'severity',
        label: 'Severity',
        kind: 'choice',
        options: TABOO_SEVERITIES,
        isRequired: true,
        isListed: true,
      },
      { name: 'appliesWhen', label: 'Applies when', kind: 'choice', options: TABOO_CONDITIONS },
      {
        name: 'key',
        label: 'Key',
        kind: 'text',
        hint: 'Reference ingredients link to this food by its key.',
      },
      { name: 'reason', label: 'Reason', kind: 'longText', isRequired: true, isListed: true },
      { name: 'reasonZh', label: 'Reason in Chinese', kind: 'longText' },
      { name: 'aliases', label: 'Other names', kind: 'lines', hint: ONE_PER_LINE },
      { name: 'aliasesZh', label: 'Other names in Chinese', kind: 'lines', hint: ONE_PER_LINE },
      { name: 'exceptions', label: 'Different foods with a similar name', kind: 'lines', hint: ONE_PER_LINE },
      { name: 'source', label: 'Source', kind: 'longText' },
    ],
  },
  {
    name: 'weight-refs',
    title: 'Weight references',
    itemName: 'weight reference',
    summary: 'Adult weights by breed, shown as a band on a pet’s weight chart.',
    fields: [
      { name: 'breed', label: 'Breed', kind: 'text', ...PRIMARY },
      { name: 'variety', label: 'Variety', kind: 'text', isListed: true, isKey: true },
      { name: 'species', label: 'Species', kind: 'choice', options: SPECIES, ...PRIMARY },
      {
        name: 'sex',
        label: 'Sex',
        kind: 'choice',
        options: ['any', 'female', 'male'],
        isListed: true,
        isKey: true,
      },
      { name: 'minKg', label: 'Min (kg)', kind: 'number', isListed: true },
      { name: 'maxKg', label: 'Max (kg)', kind: 'number', isListed: true },
      { name: 'typicalKg', label: 'Typical (kg)', kind: 'number', isListed: true },
      { name: 'note', label: 'Note', kind: 'longText' },
      { name: 'source', label: 'Source', kind: 'longText' },
    ],
  },
  {
    name: 'drugs',
    title: 'Drugs',
    itemName: 'drug',
    summary: 'What the app shows when a code or an approval number is scanned.',
    fields: [
      { name: 'name', label: 'Name', kind: 'text', ...PRIMARY },
      { name: 'form', label: 'Form', kind: 'text', isListed: true, isKey: true },
      { name: 'maker', label: 'Maker', kind: 'text', isListed: true },
      { name: 'approvalNo', label: 'Approval number', kind: 'text', isListed: true, isKey: true },
      { name: 'species', label: 'Species', kind: 'text', isListed: true, hint: 'Such as: cat, dog' },
      { name: 'isPrescription', label: 'Prescription only', kind: 'flag' },
      { name: 'ingredient', label: 'Active ingredient', kind: 'longText' },
      { name: 'dosage', label: 'Dosage', kind: 'longText', hint: 'As printed on the label.' },
      {
        name: 'codes',
        label: 'Codes',
        kind: 'lines',
        hasUniqueLines: true,
        hint: 'One per line, as scanned.',
      },
      { name: 'source', label: 'Source', kind: 'longText' },
    ],
  },
  {
    name: 'coupons',
    title: 'Coupons',
    itemName: 'coupon',
    summary: 'A coupon is in the app from the moment you save it through its last day.',
    fields: [
      { name: 'title', label: 'Title', kind: 'text', ...PRIMARY },
      { name: 'code', label: 'Code', kind: 'text', ...PRIMARY },
      { name: 'validTo', label: 'Last day', kind: 'date', isRequired: true, isListed: true },
    ],
  },
];

export function getTable(name: unknown): TableDefinition {
  const table = TABLES.find((candidate) => candidate.name === name);
  if (!table) throw new AppError('not_found', 'table: not an editable catalogue');
  return table;
}

export function getTablePath({ name }: TableDefinition): string {
  return `/admin/tables/${name}`;
}
