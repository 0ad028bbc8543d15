import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { Position } from '@standbook/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  SHEET_CHROME_PROPS,
  SHEET_HANDLE_HEIGHT,
  useAndroidBack,
} from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import type { MapSelection } from '../../hooks/useMapSelection';
import { MultipleSelection } from './MultipleSelection';
import { createStyles } from './Selection.styles';
import { SingleSelection } from './SingleSelection';

const MAX_HEIGHT_RATIO = 0.6;

interface SelectionPanelProps {
  selection: MapSelection;
  gpsPosition?: Position;
  /** Called with zero when the panel closes. */
  onHeightChange: (height: number) => void;
}

/** A sheet without a backdrop, so that the map stays usable. */
export function SelectionPanel({
  selection,
  gpsPosition,
  onHeightChange,
}: SelectionPanelProps): ReactElement {
  const { t } = useTranslation('map');
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const maxHeight = height * MAX_HEIGHT_RATIO;

  useAndroidBack(selection.clear, useIsFocused());
  useEffect(() => () => onHeightChange(0), [onHeightChange]);

  return (
    <BottomSheet
      {...SHEET_CHROME_PROPS}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      onClose={selection.clear}
      style={{
        marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2),
      }}
    >
      <BottomSheetScrollView>
        <View
          role="region"
          aria-label={t('selection.title')}
          testID="selection-panel"
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
          onLayout={({ nativeEvent: { layout } }) =>
            onHeightChange(
              Math.min(layout.height + SHEET_HANDLE_HEIGHT, maxHeight),
            )
          }
        >
          {selection.object ? (
            <SingleSelection
              object={selection.object}
              selection={selection}
              gpsPosition={gpsPosition}
            />
          ) : (
            <MultipleSelection selection={selection} />
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
