import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openServerPage } from '../../actions/account/openServerPage';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { layoutStyles } from '../../theme';
import { IconButton, Notice, Row, Text } from '../ui';

interface TermsCheckboxProps {
  isChecked: boolean;
  isInvalid: boolean;
  onChange: (isChecked: boolean) => void;
}

function PageLink({ page, label }: { page: 'terms' | 'privacy'; label: string }): ReactElement {
  const { handlePress } = usePressGuard(() => openServerPage(page));
  return (
    <Text role="link" variant="bodyBold" color="accent" onPress={handlePress} style={styles.link}>
      {label}
    </Text>
  );
}

export function TermsCheckbox({
  isChecked,
  isInvalid,
  onChange,
}: TermsCheckboxProps): ReactElement {
  return (
    <>
      {isInvalid && <Notice tone="error" message="Accept the terms to continue." />}
      <Row>
        <IconButton
          role="checkbox"
          aria-checked={isChecked}
          label="I accept the terms and privacy policy"
          icon={isChecked ? 'check-box' : 'check-box-outline-blank'}
          color={isChecked ? 'accent' : 'textSecondary'}
          isRepeatable
          onPress={() => onChange(!isChecked)}
        />
        <Text style={layoutStyles.fill}>
          I accept the <PageLink page="terms" label="terms" /> and{' '}
          <PageLink page="privacy" label="privacy policy" />
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
