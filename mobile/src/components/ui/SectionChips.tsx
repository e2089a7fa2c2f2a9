import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChipGroup, MAX_UNFILLED_CHIP_COUNT } from './ChipGroup';

interface SectionChipsProps<Section> {
  /** Each section is named by its label. */
  sections: readonly Section[];
  value: Section;
  onChange: (section: Section) => void;
}

/** The section switch below a screen's header. */
export function SectionChips<Section extends string>({
  sections,
  ...props
}: SectionChipsProps<Section>): ReactElement {
  const options = sections.map((section) => ({ value: section, label: section }));
  return (
    <View style={styles.container}>
      <ChipGroup
        label="Section"
        options={options}
        fill={options.length > MAX_UNFILLED_CHIP_COUNT}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
