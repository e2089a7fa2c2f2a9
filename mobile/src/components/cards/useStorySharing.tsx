import type { Card } from '@rackmates/core/models/cards';
import { useState, type ReactNode } from 'react';
import { getServices } from '../../services/appServices';
import { getSession } from '../../stores/account/accountSession';
import { SchemeContext } from '../../theme';
import { StoryImage, type StoryCapture } from './StoryImage';

interface StorySharing {
  /** Render it before the screen, which then covers it. */
  storyImage: ReactNode;
  /** Hands the image to the share sheet, and also uploads it when `card` is posted. */
  shareStory: (card: Card) => Promise<void>;
}

export function useStorySharing(): StorySharing {
  const [capture, setCapture] = useState<StoryCapture | null>(null);

  async function shareStory(card: Card): Promise<void> {
    const uri = await new Promise<string>((onCapture, onError) =>
      setCapture({ card, onCapture, onError }),
    ).finally(() => setCapture(null));
    if (card.status === 'posted') await getSession().cardSync.saveStoryImage(card, uri);
    const fileName = `rackmates-${card.stats.date}.jpg`;
    await getServices().shareGateway.shareFile({ uri, fileName, mimeType: 'image/jpeg' });
  }

  return {
    storyImage: capture && (
      <SchemeContext value="dark">
        <StoryImage {...capture} />
      </SchemeContext>
    ),
    shareStory,
  };
}
