import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(records)
export default function MemberProfileScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="MemberProfile" />}>{null}</Screen>;
}
