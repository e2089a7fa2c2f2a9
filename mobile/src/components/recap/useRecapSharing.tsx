import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getServices } from '../../services/appServices';
import { captureStory, STORY_SIZE, STORY_VERTICAL_INSET } from '../cards/storyCapture';
import { RecapPageView, type RecapPageViewProps } from './RecapPageView';

export type SharedPage = Pick<RecapPageViewProps, 'page' | 'pageIndex' | 'byline'>;

interface RecapSharing {
  /** Render it before the screen, which then covers it. */
  storyImage: ReactNode;
  sharePage: (page: SharedPage) => Promise<void>;
}

export function useRecapSharing(recapId: string): RecapSharing {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [request, setRequest] = useState<{ page: SharedPage; onLayout: () => void }>();

  async function sharePage(page: SharedPage): Promise<void> {
    await new Promise<void>((resolve) => setRequest({ page, onLayout: () => resolve() }));
    const uri = await captureStory(viewRef).finally(() => setRequest(undefined));
    const fileName = `rackmates-${recapId}-page-${page.pageIndex + 1}.jpg`;
    await getServices().shareGateway.shareFile({ uri, fileName, mimeType: 'image/jpeg' });
  }

  return {
    storyImage: request && (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
        <View ref={viewRef} collapsable={false} onLayout={request.onLayout} style={STORY_SIZE}>
          <RecapPageView {...request.page} {...STORY_SIZE} verticalInset={STORY_VERTICAL_INSET} />
        </View>
      </View>
    ),
    sharePage,
  };
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
