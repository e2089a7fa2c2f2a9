import {
  createContext,
  Fragment,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { runAfterPaint } from '../../utils/runAfterPaint';
import { List, type ListProps } from './List';

interface EagerListProps<Item> extends Omit<
  ListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent'
> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Enough rows to fill the first screen. */
  eagerRowCount: number;
  ListEmptyComponent?: ReactElement;
}

const NO_ITEMS: never[] = [];

const EagerRowsContext = createContext<ReactNode>(null);

const EagerRows = (): ReactNode => use(EagerRowsContext);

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
  const renderList = (items: Item[]) => ({
    items,
    list: (
      <List
        {...props}
        data={items}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={EagerRows}
      />
    ),
  });
  // New data reaches the eager rows through the context, and is painted before the list renders.
  const [earlier, setEarlier] = useState(() => renderList(NO_ITEMS));
  const updateList = useEffectEvent(() => setEarlier(renderList(laterItems)));
  useEffect(() => runAfterPaint(() => updateList()), [laterItems]);
  const { list } =
    laterItems.length > 0 && earlier.items !== laterItems ? earlier : renderList(laterItems);
  const eagerRows = data
    .slice(0, eagerRowCount)
    .map((item, index) => <Fragment key={index}>{renderRow(item)}</Fragment>);

  return (
    <EagerRowsContext value={data.length > 0 ? eagerRows : ListEmptyComponent}>
      {list}
    </EagerRowsContext>
  );
}
