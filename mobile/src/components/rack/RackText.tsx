import type { ReactElement } from 'react';
import { Text } from '../ui';
import type { TextProps } from '../ui/Text';
import { MAX_TABLE_FONT_SCALE } from '../workout/setTableLayout';

/** One line that fits the rack panel's fixed height at any text size. */
export function RackText(props: TextProps): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} {...props} />;
}
