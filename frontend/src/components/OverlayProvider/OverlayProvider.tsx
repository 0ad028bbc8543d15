import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from '../ConfirmDialog';
import { ImageCompositorProvider } from '../ImageCompositor';
import { ToastHost } from '../Toast';

/** Hosts sheets, dialogs and toasts. Sheet content sees only the contexts above this provider. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ConfirmProvider>
      <ImageCompositorProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ImageCompositorProvider>
      <ToastHost />
    </ConfirmProvider>
  );
}
