import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openServerPage } from '../../navigation/openServerPage';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Button, Column, Icon, Row, Text, Touchable } from '../ui';

interface TermsCheckboxProps {
  isChecked: boolean;
  isInvalid: boolean;
  onChange: (isChecked: boolean) => void;
}

export function TermsCheckbox({
  isChecked,
  isInvalid,
  onChange,
}: TermsCheckboxProps): ReactElement {
  const uncheckedColor = isInvalid ? 'error' : 'textSecondary';
  return (
    <Column>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        isRepeatable
        onPress={() => onChange(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          color={isChecked ? 'accent' : uncheckedColor}
        />
        <Text style={layoutStyles.fill}>I accept the terms and privacy policy</Text>
      </Touchable>
      <Row wrap style={styles.links}>
        <Button
          role="link"
          label="Terms"
          variant="link"
          size="medium"
          onPress={() => openServerPage('terms')}
        />
        <Button
          role="link"
          label="Privacy policy"
          variant="link"
          size="medium"
          onPress={() => openServerPage('privacy')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  links: { marginLeft: sizes.icon },
});
