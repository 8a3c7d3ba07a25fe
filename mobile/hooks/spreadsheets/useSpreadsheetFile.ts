import type { Table } from '@pawmanac/core/csv/readTable';
import { TableError } from '@pawmanac/core/csv/tableError';
import { LIMITS } from '@pawmanac/core/limits';
import { inferListType, matchColumns } from '@pawmanac/core/spreadsheets/columns';
import type { ImportOptions } from '@pawmanac/core/spreadsheets/model';
import { readSpreadsheet } from '@pawmanac/core/spreadsheets/readSpreadsheet';
import type { Vocabulary } from '@pawmanac/core/spreadsheets/vocabulary';
import { useState } from 'react';
import { describeFileError } from '@/lib/spreadsheets/display';
import { loadVocabularies } from '@/lib/spreadsheets/vocabulary';
import { deviceFiles } from '@/services/files/deviceFiles';
import { pickDocument } from '@/services/files/pickDocument';
import { usePricePreferences } from '../kitchen/usePricePreferences';
import { useUnits } from '../useUnits';

export interface SpreadsheetFile {
  name: string;
  table: Table;
  vocabularies: readonly Vocabulary[];
  options: ImportOptions;
}

interface SpreadsheetFileState {
  file: SpreadsheetFile | undefined;
  /** Why the last chosen file could not be read, as a sentence. */
  error: string | undefined;
  isReading: boolean;
  chooseFile: () => void;
  changeOptions: (changes: Partial<ImportOptions>) => void;
  closeFile: () => void;
}

/** Android's providers report a CSV file under any of these. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export function useSpreadsheetFile(): SpreadsheetFileState {
  const { currency, priceUnit } = usePricePreferences();
  const units = useUnits();
  const [file, setFile] = useState<SpreadsheetFile>();
  const [error, setError] = useState<string>();
  const [isReading, setIsReading] = useState(false);

  async function pickAndReadFile(): Promise<void> {
    const document = await pickDocument(CSV_MIME_TYPES);
    if (!document) return;
    setFile(undefined);
    setError(undefined);
    if ((document.size ?? 0) > LIMITS.importBytes) throw new TableError('tooLarge');
    setIsReading(true);
    const vocabularies = await loadVocabularies();
    const table = await readSpreadsheet(await deviceFiles.readBytes(document.uri), vocabularies);
    const listType = inferListType(table.header, vocabularies);
    const columns = matchColumns(table.header, listType, vocabularies);
    setFile({
      name: document.name,
      table,
      vocabularies,
      options: { listType, columns, currency, units: { ...units, priceUnit }, corrections: [] },
    });
  }

  function chooseFile(): void {
    pickAndReadFile()
      .catch((cause: unknown) => setError(describeFileError(cause)))
      .finally(() => setIsReading(false));
  }

  return {
    file,
    error,
    isReading,
    chooseFile,
    changeOptions: (changes) =>
      setFile((current) => current && { ...current, options: { ...current.options, ...changes } }),
    closeFile: () => setFile(undefined),
  };
}
