import { AppError } from '../errors';
import type { ProjectedRow, Projection } from '../sync/projection';
import type { SyncRow } from '../sync/protocol';
import { findBuiltInType } from './builtInTypes';

function copyType(source: SyncRow, space: string): ProjectedRow {
  const { name, hasValue, unit, authorId, deleted, archived } = source.data;
  return {
    space,
    id: source.id,
    type: 'recordType',
    data: { name, hasValue, unit, authorId, archived: Boolean(deleted || archived) },
  };
}

/** Copies a custom type into a pet's space on first use, so that every member can read its name. */
const copyTypeOnFirstUse: Projection = {
  sourceType: 'record',
  listRelatedIds: ({ set }) =>
    typeof set.typeId === 'string' && !findBuiltInType(set.typeId) ? [set.typeId] : [],
  projectRows(record, relatedRows, { set }) {
    if (set.typeId === undefined || findBuiltInType(set.typeId)) return [];
    const types = relatedRows.filter((row) => row.type === 'recordType' && !row.data.purged);
    const [source] = types;
    if (!source) throw new AppError('invalid', `typeId: no record type has id ${String(set.typeId)}`);
    return types.some((row) => row.space === record.space) ? [] : [copyType(source, record.space)];
  },
};

const updateTypeCopies: Projection = {
  sourceType: 'recordType',
  listRelatedIds: ({ row }) => [row],
  projectRows: (source, relatedRows) =>
    relatedRows.filter((row) => row.space !== source.space).map((copy) => copyType(source, copy.space)),
};

export const recordProjections: Projection[] = [copyTypeOnFirstUse, updateTypeCopies];
