/** What a row of the plan can do. The functions must not change, or every row draws again. */
export interface RowActions<Item> {
  editable: boolean;
  onOpen(item: Item): void;
  onDelete(item: Item): void;
}

/** FlatList props. Swipeable rows are costly to draw, so few are kept ready and they come in small batches. */
export const LONG_LIST = {
  initialNumToRender: 9,
  maxToRenderPerBatch: 4,
  updateCellsBatchingPeriod: 20,
  windowSize: 7,
  // Without it, FlatList draws every cell again whenever its window moves.
  strictMode: true,
};
