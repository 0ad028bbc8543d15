import { measureDistanceM, type GeoObject } from '@standbook/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ActionSheet,
  LayersButton,
  MapButton,
  RegionMap,
} from '../../../components';
import { useFormat } from '../../../locales';
import type { DrawingTarget } from '../../../store';
import { useStyles } from '../../../theme';
import { useDrawing } from '../hooks/useDrawing';
import { useLeaveDrawing } from '../hooks/useLeaveDrawing';
import { useNameSuggestion } from '../hooks/useNameSuggestion';
import { useSketchActions } from '../hooks/useSketchActions';
import { useSketchScene } from '../hooks/useSketchScene';
import { getDrawingHint, getDrawingTitle } from '../lib/drawingTexts';
import { getActivePath } from '../lib/sketchEdits';
import { createSketch } from '../lib/sketchGeometry';
import { getVertex } from '../lib/sketchSearch';
import { Crosshair } from './Crosshair';
import { createStyles, TOP_BAR_SPACE } from './DrawingEditor.styles';
import { DrawingPanel } from './DrawingPanel';
import { DrawingTopBar } from './DrawingTopBar';
import { SaveSheet } from './SaveSheet';
import { ShapeChooser } from './ShapeChooser';
import { SketchNotice } from './SketchNotice';
import { VertexBar } from './VertexBar';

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
  const format = useFormat();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const drawing = useDrawing(target, savedObject);
  const { controls, crosshair, editor, gps, saveCheck } = drawing;
  const { draft } = controls;
  const leaving = useLeaveDrawing(controls);
  const actions = useSketchActions(editor, gps);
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

  const isPoint = draft.sketch.kind === 'point';
  const hasSelection = editor.selectedAddress !== null;
  const anchor = editor.selectedAddress
    ? getVertex(draft.sketch, editor.selectedAddress)
    : getActivePath(draft.sketch)?.vertices.at(-1);
  const aimedPosition =
    crosshair.position && crosshair.isAiming && !isPoint
      ? editor.snapping.resolvePosition(crosshair.position)
      : null;
  const distanceText =
    aimedPosition && anchor
      ? format.metres(measureDistanceM(anchor, aimedPosition))
      : null;
  const scene = useSketchScene(
    editor,
    aimedPosition,
    saveCheck.problem?.crossing ?? null,
  );
  const hasCrosshair =
    !gps.isWalking && !(isPoint && editor.handles.length > 0);
  const isWaitingForGps = gps.isLocating || (gps.isWalking && !gps.hasSignal);

  return (
    <View style={styles.screen}>
      <RegionMap
        ref={drawing.mapRef}
        padding={padding}
        overlay={scene}
        isDimmed
        hiddenObjectId={target.objectId ?? undefined}
        location={drawing.location.fix}
        onPress={(position) => {
          crosshair.stopAiming();
          editor.handleMapPress(position);
        }}
        onViewportChange={crosshair.handleViewportChange}
        onViewportSettle={crosshair.handleViewportSettle}
      />
      {hasCrosshair && (
        <Crosshair padding={padding} distanceText={distanceText} />
      )}

      <View style={[styles.overlay, { paddingTop: insets.top }]}>
        <View style={styles.controls}>
          <DrawingTopBar
            title={getDrawingTitle(draft, t)}
            hint={getDrawingHint(
              draft,
              { isWaitingForGps, isWalking: gps.isWalking, hasSelection },
              t,
            )}
            actions={actions}
            onClose={leaving.requestLeave}
          />
          <View style={styles.belowBar}>
            <View style={styles.notice}>
              <SketchNotice sketch={draft.sketch} problem={saveCheck.problem} />
            </View>
            <View style={styles.buttons}>
              <LayersButton />
              {gps.isAvailable && (
                <MapButton
                  icon="locate-outline"
                  label={t('action.locate')}
                  onPress={drawing.centerOnGpsPosition}
                />
              )}
            </View>
          </View>
          <View style={styles.abovePanel}>
            <ShapeChooser
              draft={draft}
              onSelect={(kind) => editor.editSketch(() => createSketch(kind))}
            />
            {crosshair.position && (
              <VertexBar editor={editor} crosshair={crosshair.position} />
            )}
          </View>
        </View>
        <DrawingPanel
          editor={editor}
          gps={gps}
          crosshair={crosshair.position}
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
          regionId={target.regionId}
          type={target.objectType}
          geometry={saveCheck.checkedGeometry}
          savedObject={savedObject}
          name={draft.name}
          suggestName={suggestName}
          onNameChange={controls.setName}
          onSaved={(object) => {
            saveCheck.cancelSave();
            leaving.leaveAfterSave(object);
          }}
          onClose={saveCheck.cancelSave}
        />
      )}
      <ActionSheet
        isOpen={leaving.isAsking}
        onClose={leaving.cancelLeave}
        title={t('draft.leaveTitle')}
        actions={leaving.choices}
      />
    </View>
  );
}
