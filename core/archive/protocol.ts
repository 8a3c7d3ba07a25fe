export interface ArchivePet {
  /** The id in the archive. */
  id: string;
  name: string;
  /** True if the importer already has this pet, so that it does not count against the pet limit again. */
  isInDiary: boolean;
}

/** What an uploaded archive holds. */
export interface ArchivePreview {
  uploadId: string;
  exportedAt: string;
  pets: ArchivePet[];
  entryCount: number;
  mediaCount: number;
  videoCount: number;
}

export interface ImportResult {
  addedPetCount: number;
  addedEntryCount: number;
  addedMediaCount: number;
  /** Videos left out because the importer is not premium. A later import of the same file adds them. */
  deferredVideoCount: number;
  /** Entries and files that the server refused. */
  refusedCount: number;
}

/** One line of an import's response. Only the last line has `result`. */
export interface ImportProgress {
  /** From 0 to 1. */
  progress: number;
  result?: ImportResult;
}
