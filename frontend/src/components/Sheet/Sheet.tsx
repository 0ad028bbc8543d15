import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../../theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { createStyles } from './Sheet.styles';
import { SHEET_CHROME_PROPS } from './sheetChrome';
import { IsInsideSheetContext } from './SheetContext';
import { SheetHeader } from './SheetHeader';

const TALL_SNAP_POINTS = ['90%'];

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal, so React contexts of the screen do not reach them. */
  children: ReactNode;
  footer?: ReactNode;
  /** Closing asks first. */
  hasUnsavedChanges?: boolean;
  /** A fixed height, for content that changes size while the user types. */
  isTall?: boolean;
  /** False keeps the content behind undimmed, for settings that show their effect there. */
  isDimmed?: boolean;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  children,
  footer,
  hasUnsavedChanges = false,
  isTall = false,
  isDimmed = true,
}: SheetProps): ReactElement {
  const { opacity, sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestCloseRef = useRef<(() => void) | null>(null);

  function requestClose(): void {
    if (!hasUnsavedChanges) {
      onClose();
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) onClose();
    });
  }

  // The modal animates out after this component unmounts and only then calls `onDismiss`.
  // Clearing the ref keeps that late call from closing the caller's next sheet.
  useLayoutEffect(() => {
    requestCloseRef.current = requestClose;
    return () => {
      requestCloseRef.current = null;
    };
  });
  const handleDismiss = useCallback(() => requestCloseRef.current?.(), []);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useAndroidBack(requestClose);

  const backdropOpacity = isDimmed ? opacity.scrim : 0;
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={backdropOpacity}
        pressBehavior={0}
        onPress={handleDismiss}
      />
    ),
    [backdropOpacity, handleDismiss],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_CHROME_PROPS}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enablePanDownToClose={!hasUnsavedChanges}
      onDismiss={handleDismiss}
      backdropComponent={renderBackdrop}
      style={{
        marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2),
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <IsInsideSheetContext value>
            <SheetHeader
              title={title}
              subtitle={subtitle}
              onClose={requestClose}
            />
            {children}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}
