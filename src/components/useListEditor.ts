import { useState } from 'react';
import { removeById, upsertById } from '../model/collections';
import { showToast } from './feedback/feedbackStore';

/** The props of a form sheet that edits one item of a stored list. */
export interface ItemSheetProps<Item, Draft = Item> {
  item: Draft;
  onSave: (item: Item) => void;
  /** Undefined for an item that is not stored yet. */
  onRemove: (() => void) | undefined;
  onClose: () => void;
}

interface ListEditorOptions<Item> {
  items: readonly Item[];
  /** Returns false when the store refused the edit. The sheet then stays open. */
  updateItems: (update: (items: Item[]) => Item[]) => boolean;
  removedMessage: string;
}

interface ListEditor<Item, Draft> {
  /** Opens the sheet for a stored or a new item. Keeps its identity between renders. */
  editItem: (item: Draft) => void;
  /** Undefined while the sheet is closed. */
  sheetProps: ItemSheetProps<Item, Draft> | undefined;
}

/** Adds, edits and removes the items of a stored list, with undo for a removal. */
export function useListEditor<Item extends { id: string }, Draft extends Partial<Item> = Item>({
  items,
  updateItems,
  removedMessage,
}: ListEditorOptions<Item>): ListEditor<Item, Draft> {
  const [draft, setDraft] = useState<Draft>();
  const storedItem = items.find(({ id }) => id === draft?.id);
  const closeSheet = (): void => setDraft(undefined);

  function storeItem(item: Item): boolean {
    return updateItems((current) => upsertById(current, item));
  }

  function removeItem(item: Item): void {
    updateItems((current) => removeById(current, item.id));
    closeSheet();
    showToast({
      message: removedMessage,
      action: { label: 'Undo', onPress: () => storeItem(item) },
    });
  }

  return {
    editItem: setDraft,
    sheetProps: draft && {
      item: draft,
      onSave(item) {
        if (storeItem(item)) closeSheet();
      },
      onRemove: storedItem && (() => removeItem(storedItem)),
      onClose: closeSheet,
    },
  };
}
