import {
  createContext,
  Fragment,
  memo,
  use,
  useEffect,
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

/** Renders `children`, and keeps the earlier ones while `isFrozen`. */
const Freezer = memo(
  function Freezer({ children }: { isFrozen: boolean; children: ReactNode }) {
    return children;
  },
  (_, { isFrozen }) => isFrozen,
);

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
  // New data reaches the eager rows through the context, and is painted before the list renders.
  const [paintedItems, setPaintedItems] = useState<Item[]>(NO_ITEMS);
  useEffect(() => runAfterPaint(() => setPaintedItems(laterItems)), [laterItems]);
  const isFrozen = laterItems.length > 0 && paintedItems !== laterItems;
  const eagerRows = data
    .slice(0, eagerRowCount)
    .map((item, index) => <Fragment key={index}>{renderRow(item)}</Fragment>);

  return (
    <EagerRowsContext value={data.length > 0 ? eagerRows : ListEmptyComponent}>
      <Freezer isFrozen={isFrozen}>
        <List
          {...props}
          // A frozen list renders only when it mounts.
          data={isFrozen ? NO_ITEMS : laterItems}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={EagerRows}
        />
      </Freezer>
    </EagerRowsContext>
  );
}
