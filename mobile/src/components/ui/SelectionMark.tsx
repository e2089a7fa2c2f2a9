import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

export function SelectionMark(): ReactElement {
  return (
    <View accessible role="img" aria-label="Selected">
      <Icon name="check" color="accent" />
    </View>
  );
}
