import type { ReactElement } from 'react';

// PLACEHOLDER(chat)
export function MessageBannerHost(): ReactElement | null {
  return null;
}
