const KB = 1024;
const MB = 1024 * KB;

export const MAX_BODY_BYTES = 256 * KB;

/** In characters. */
export const MAX_LENGTH = {
  name: 200,
  phone: 40,
  address: 500,
  description: 5000,
  reason: 1000,
  songNote: 500,
  dedication: 500,
  momentTitle: 60,
  momentNotes: 1000,
  message: 2000,
} as const;

export const MAX_COUNT = {
  guests: 2000,
  songsPerList: 100,
  moments: 200,
  dedications: 100,
  pendingPayments: 10,
  openEvents: 50,
  unpaidHolds: 3,
  eventsPerDay: 50,
  pageSize: 200,
} as const;

export const MAX_IMPORT = {
  playlist: { bytes: 5 * MB, tracks: 5000 },
  library: { bytes: 256 * MB, tracks: 250_000 },
} as const;

export const MAX_CENTS = 100_000_000;
