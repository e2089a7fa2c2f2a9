import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsVoiceOverOn } from '../../hooks/ui/useIsVoiceOverOn';
import { useDialogStore } from '../../stores/overlays/dialogStore';
import { useSheetStore } from '../../stores/overlays/sheetStore';
import { layoutStyles } from '../../theme';
import { DialogHost } from './DialogHost';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';
import { IsVoiceOverOnContext } from './VoiceOverButton';

function SheetHost(): ReactNode {
  return Object.entries(useSheetStore()).map(([id, content]) => (
    <ErrorBoundary key={id}>{content}</ErrorBoundary>
  ));
}

function CoveredContent({ children }: { children: ReactNode }): ReactElement {
  const hasSheet = useSheetStore((sheets) => Object.keys(sheets).length > 0);
  const hasDialog = useDialogStore(({ dialog }) => dialog !== null);
  return (
    <View aria-hidden={hasSheet || hasDialog} collapsable={false} style={layoutStyles.fill}>
      {children}
    </View>
  );
}

/** Draws sheets, the dialog and the toast above `children`, which a sheet or dialog hides from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <IsVoiceOverOnContext value={useIsVoiceOverOn()}>
      <CoveredContent>{children}</CoveredContent>
      <SheetHost />
      <DialogHost />
      <ToastHost />
      <DoubleTapBlocker />
    </IsVoiceOverOnContext>
  );
}
