import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../ui';

interface ValuePairProps {
  label: string;
  detail?: string;
  own: ReactNode;
  mate: ReactNode;
}

/** The viewer's value and a crew-mate's, on the sides where `MateSelector` names them. */
export function ValuePair({ label, detail, own, mate }: ValuePairProps): ReactElement {
  return (
    <Row role="group" aria-label={`${label}, yours first`} gap="xs">
      <Column fill>{own}</Column>
      <Column align="center" style={styles.label}>
        <Text variant="captionBold" color="textSecondary">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="textSecondary" align="center">
            {detail}
          </Text>
        )}
      </Column>
      <Column fill align="flex-end">
        {mate}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '50%' } });
