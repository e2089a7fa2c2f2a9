import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PressHandler } from '../../hooks/ui/usePressGuard';
import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';

export interface SheetAction extends Omit<ListRowProps, 'trailing'> {
  onPress: PressHandler;
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  /** `false` entries are skipped. */
  actions: (SheetAction | false)[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu or single choice. It closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose, children }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ isSelected, onPress, ...rowProps }, index) => (
            <ListRow
              key={index}
              {...rowProps}
              trailing={isSelected ? <SelectionMark /> : null}
              onPress={() => {
                onClose();
                return onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
