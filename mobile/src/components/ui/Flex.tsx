import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { layoutStyles, spacing } from '../../theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

function renderFlex(
  baseStyle: ViewStyle | null,
  { gap, align, justify, fill, wrap, style, ...props }: FlexProps,
): ReactElement {
  return (
    <View
      {...props}
      style={[
        baseStyle,
        gap && gapStyles[gap],
        align && { alignItems: align },
        justify && { justifyContent: justify },
        fill && layoutStyles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Column(props: FlexProps): ReactElement {
  return renderFlex(null, props);
}

/** Centres its children vertically unless `align` says otherwise. */
export function Row(props: FlexProps): ReactElement {
  return renderFlex(styles.row, props);
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(spacing).map(([name, gap]): [string, ViewStyle] => [name, { gap }]),
  ),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
