import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from '../ConfirmDialog';
import { ToastHost } from '../Toast';

/** Hosts sheets, dialogs and toasts. Sheet content sees only the contexts above this provider. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ConfirmProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </ConfirmProvider>
  );
}
