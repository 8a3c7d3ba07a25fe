export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

/** Every limit that forms and the server enforce. */
export const LIMITS = {
  signInCodeDigits: 8,
  signInCodeLifetimeMs: 10 * MINUTE_MS,
  signInCodeGuesses: 5,
  signInCodesPerAddressPerHour: 5,
  signInCodesPerIpPerHour: 100,
  tokenIdleLifetimeMs: 90 * DAY_MS,
  inviteLifetimeMs: 7 * DAY_MS,
  wrongInviteCodesPerHour: 10,
  requestsPerUserPerMinute: 6000,
  nameLength: 100,
  textLength: 10_000,
  /** The distinct files or recipe lines that edits have added to, changed in or removed from one row. */
  editedElements: 1000,
  pushMutations: 500,
  pushBytes: 2 * MEGABYTE,
  pullPageRows: 2000,
  pullWaitSeconds: 60,
  photosPerEntry: 9,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  photoEdgePixels: 2048,
  videosPerRecord: 1,
  videoShortEdgePixels: 720,
  videoSeconds: 60,
  videoBytes: 100 * MEGABYTE,
  documentsPerRecord: 5,
  documentBytes: 20 * MEGABYTE,
  accountMediaBytes: 10 * 1024 * MEGABYTE,
  freePets: 2,
  visiblePets: 200,
  membersPerPet: 50,
  postsPerHour: 30,
  drugCodeLength: 500,
  drugMissesPerHour: 100,
  importBytes: 20 * MEGABYTE,
  importRows: 100_000,
  deletedRetentionMs: 30 * DAY_MS,
} as const;
