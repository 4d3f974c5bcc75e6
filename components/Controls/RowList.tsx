import type {Ref} from 'react';
import {FlatList, type FlatListProps} from 'react-native';

/** Screens of rows that stay mounted: the visible one and one on each side. */
const WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 16;

interface Props<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/**
 * A virtualized list for data that can shrink. FlashList 2.3 then throws
 * "index out of bounds" (Shopify/flash-list issues 2291 and 2440).
 */
export function RowList<Item>(props: Props<Item>) {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
