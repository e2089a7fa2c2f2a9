import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PressHandler } from '../../hooks/ui/usePressGuard';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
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
              trailing={
                isSelected ? (
                  <View accessible role="img" aria-label="Selected">
                    <Icon name="check" color="accent" />
                  </View>
                ) : null
              }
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
