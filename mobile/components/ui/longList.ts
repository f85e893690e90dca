/** FlatList props: one screenful first, then few rows kept ready, in batches small enough not to hold up a frame. */
export const LONG_LIST = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 5,
  updateCellsBatchingPeriod: 20,
  windowSize: 5,
  // Without it, FlatList draws every cell again whenever its window moves.
  strictMode: true,
};

/** A class for a list's content. A browser lays out every row of a flex column again whenever one is added. */
export const stackedWhenLong = (rowCount = 0): string => (rowCount > 30 ? 'web:block' : '');
