import type { ReactElement } from 'react';
import { Text } from '../ui';
import { usePartnerText } from './useCardPartners';

/** Always one line, so that a post keeps its height when the names arrive. */
export function CardPartners({ cardId }: { cardId: string }): ReactElement {
  const partnerText = usePartnerText(cardId);
  return (
    <Text variant="captionBold" color={partnerText ? 'success' : 'textSecondary'} numberOfLines={1}>
      {partnerText ? `Trained ${partnerText}` : 'Group workout'}
    </Text>
  );
}
