import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from '../ConfirmationDialog';
import { ImageCompositorProvider } from '../ImageCompositor';
import { ToastHost } from '../Toast';

/** Hosts dialogs, toasts and the image compositor. Sheets are hosted by the signed-in layout. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ConfirmProvider>
      <ImageCompositorProvider>{children}</ImageCompositorProvider>
      <ToastHost />
    </ConfirmProvider>
  );
}
