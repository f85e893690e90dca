/** FlatList props: one screenful first, then few rows kept ready, in batches small enough not to hold up a frame. */
export const LONG_LIST = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 5,
  updateCellsBatchingPeriod: 20,
  windowSize: 5,
  // Without it, FlatList draws every cell again whenever its window moves.
  strictMode: true,
};
