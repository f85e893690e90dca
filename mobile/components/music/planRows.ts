/** What a row of the plan can do. The functions must not change, or every row draws again. */
export interface RowActions<Item> {
  editable: boolean;
  onOpen(item: Item): void;
  onDelete(item: Item): void;
}
