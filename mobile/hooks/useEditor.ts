import { useCallback, useId, useState } from 'react';

export interface EditorProps<Item> {
  /** As it was when the sheet opened. */
  item: Item;
  open: boolean;
  onClose(): void;
}

interface Editor<Item> {
  /** Changes with each opening. As the sheet's key, it gives every opening a fresh form. */
  key: string;
  /** Null until the first opening. */
  props: EditorProps<Item> | null;
  edit(item: Item): void;
}

/** The state of a sheet that edits one row of a list. */
export function useEditor<Item>(): Editor<Item> {
  const id = useId();
  const [state, setState] = useState<{ openings: number; item: Item } | null>(null);
  const [open, setOpen] = useState(false);
  const edit = useCallback((item: Item) => {
    setState((last) => ({ openings: (last?.openings ?? 0) + 1, item }));
    setOpen(true);
  }, []);
  return {
    key: `${id}${state?.openings}`,
    props: state && { item: state.item, open, onClose: () => setOpen(false) },
    edit,
  };
}
