import type { StickerId } from '@rackmates/core/catalog/stickers';
import type { BackdropId } from '@rackmates/core/models/cards';
import { MAX_STICKERS_PER_CARD } from '@rackmates/core/models/limits';
import { memo, useState, type ReactElement } from 'react';
import { showToast } from '../../stores/overlays/toastStore';
import { ActionSheet, Row } from '../ui';
import { BackdropSheet } from './BackdropSheet';
import { SongSheet } from './SongSheet';
import { StickerPickerSheet } from './stickers/StickerPickerSheet';
import { ToolButton } from './ToolButton';
import type { CardEditorState } from './useCardEditor';

const TOOLS = [
  { label: 'Selfie', icon: 'photo-camera' },
  { label: 'Stickers', icon: 'emoji-emotions' },
  { label: 'Song', icon: 'music-note' },
  { label: 'Backdrop', icon: 'palette' },
] as const;

type ToolLabel = (typeof TOOLS)[number]['label'];

interface ToolButtonsProps {
  isSelfiePending: boolean;
  stickerCount: number;
  onOpen: (label: ToolLabel) => void;
}

const ToolButtons = memo(function ToolButtons({
  isSelfiePending,
  stickerCount,
  onOpen,
}: ToolButtonsProps) {
  function openTool(label: ToolLabel): void {
    if (label === 'Stickers' && stickerCount >= MAX_STICKERS_PER_CARD) {
      return showToast({
        message: `A card holds up to ${MAX_STICKERS_PER_CARD} stickers. Remove one first.`,
      });
    }
    onOpen(label);
  }

  return TOOLS.map((tool) => (
    <ToolButton
      key={tool.label}
      {...tool}
      isLoading={tool.label === 'Selfie' && isSelfiePending}
      onPress={() => openTool(tool.label)}
    />
  ));
});

interface DecorationToolsProps {
  editor: CardEditorState;
  backdropId: BackdropId;
  onAddSticker: (stickerId: StickerId) => void;
}

export function DecorationTools({
  editor,
  backdropId,
  onAddSticker,
}: DecorationToolsProps): ReactElement {
  const { decoration, pickSelfie, updateDecoration } = editor;
  const [activeTool, setActiveTool] = useState<ToolLabel | null>(null);
  const closeTool = (): void => setActiveTool(null);

  return (
    <Row gap="sm">
      <ToolButtons
        isSelfiePending={editor.isSelfiePending}
        stickerCount={decoration.stickers.length}
        onOpen={setActiveTool}
      />
      {activeTool === 'Selfie' && (
        <ActionSheet
          title="Gym selfie"
          onClose={closeTool}
          actions={[
            { title: 'Take a photo', icon: 'photo-camera', onPress: () => pickSelfie('camera') },
            {
              title: 'Choose from library',
              icon: 'photo-library',
              onPress: () => pickSelfie('library'),
            },
            decoration.selfieMediaId !== null && {
              title: 'Remove selfie',
              icon: 'delete-outline',
              isDestructive: true,
              onPress: () => updateDecoration({ selfieMediaId: null }),
            },
          ]}
        />
      )}
      {activeTool === 'Stickers' && (
        <StickerPickerSheet onSelect={onAddSticker} onClose={closeTool} />
      )}
      {activeTool === 'Song' && (
        <SongSheet song={decoration} onChange={updateDecoration} onClose={closeTool} />
      )}
      {activeTool === 'Backdrop' && (
        <BackdropSheet
          selectedId={backdropId}
          hasSelfie={decoration.selfieMediaId !== null}
          onSelect={(selectedId) => updateDecoration({ backdropId: selectedId })}
          onClose={closeTool}
        />
      )}
    </Row>
  );
}
