import type { GeoObject } from '@standbook/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '../../../components';
import type { DrawingTarget } from '../../../store';
import { useStyles } from '../../../theme';
import { useDrawing } from '../hooks/useDrawing';
import { useLeaveDrawing } from '../hooks/useLeaveDrawing';
import { useNameSuggestion } from '../hooks/useNameSuggestion';
import { DrawingControls } from './DrawingControls';
import { createStyles } from './DrawingEditor.styles';
import { DrawingMap } from './DrawingMap';
import { DrawingPanel } from './DrawingPanel';
import { SaveSheet } from './SaveSheet';

/** The top bar and its margin. */
const TOP_BAR_SPACE = 68;

/** Used until the panel has been laid out. */
const ESTIMATED_PANEL_HEIGHT = 240;

interface DrawingEditorProps {
  target: DrawingTarget;
  savedObject: GeoObject | null;
}

export function DrawingEditor({
  target,
  savedObject,
}: DrawingEditorProps): ReactElement {
  const { t } = useTranslation('drawing');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const drawing = useDrawing(target, savedObject);
  const { controls, crosshair, editor, gps, saveCheck } = drawing;
  const leaving = useLeaveDrawing(controls);
  const suggestName = useNameSuggestion(target.regionId);

  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const padding = useMemo(
    () => ({
      top: insets.top + TOP_BAR_SPACE,
      right: 0,
      bottom: panelHeight,
      left: 0,
    }),
    [insets.top, panelHeight],
  );

  return (
    <View style={styles.screen}>
      <DrawingMap drawing={drawing} padding={padding} />
      <View style={[styles.overlay, { paddingTop: insets.top }]}>
        <DrawingControls drawing={drawing} onClose={leaving.requestLeave} />
        <DrawingPanel
          editor={editor}
          gps={gps}
          crosshair={crosshair.position}
          prefersGps={drawing.location.fix !== null && !crosshair.isAiming}
          isMeasuring={target.objectType === null}
          onHeightChange={setPanelHeight}
          onSaveAtGpsPosition={drawing.startSaveAtGpsPosition}
          onFinish={
            target.objectType ? drawing.startSave : leaving.requestLeave
          }
        />
      </View>

      {target.objectType && saveCheck.checkedGeometry && (
        <SaveSheet
          controls={controls}
          type={target.objectType}
          geometry={saveCheck.checkedGeometry}
          savedObject={savedObject}
          suggestName={suggestName}
          onSaved={(object) => {
            saveCheck.cancelSave();
            leaving.leaveAfterSave(object);
          }}
          onSavedInSeries={(object) => {
            saveCheck.cancelSave();
            leaving.continueAfterSave(object);
          }}
          onClose={saveCheck.cancelSave}
        />
      )}
      <ActionSheet
        isOpen={leaving.isConfirming}
        onClose={leaving.cancelLeave}
        title={t('draft.leaveTitle')}
        actions={leaving.choices}
      />
    </View>
  );
}
