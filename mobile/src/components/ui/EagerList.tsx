import { Fragment, useDeferredValue, useMemo, type ReactElement } from 'react';
import { List, type ListProps } from './List';

interface EagerListProps<Item> extends Omit<
  ListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent'
> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Enough rows to fill the first screen. */
  eagerRowCount: number;
}

const NO_ITEMS: never[] = [];

/**
 * A list whose first screen of rows renders in one pass, where a recycling list takes several to
 * measure them. The later rows are recycled. No row may keep state of its own.
 */
export function EagerList<Item>({
  data,
  renderRow,
  eagerRowCount,
  ListEmptyComponent,
  ...props
}: EagerListProps<Item>): ReactElement {
  const laterItems = useMemo(() => data.slice(eagerRowCount), [data, eagerRowCount]);
  const deferredItems = useDeferredValue(laterItems, NO_ITEMS);
  const eagerRows = data
    .slice(0, eagerRowCount)
    .map((item, index) => <Fragment key={index}>{renderRow(item)}</Fragment>);
  return (
    <List
      {...props}
      data={laterItems.length > 0 ? deferredItems : NO_ITEMS}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={<>{eagerRows}</>}
      ListEmptyComponent={data.length === 0 ? ListEmptyComponent : null}
    />
  );
}
