import { type GeoObject, type Position } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  NewWorkflowButton,
  ObjectTile,
  OverflowMenu,
  Row,
  SheetHeader,
  useAddPhotos,
  useEditGeometryAction,
  useFellingSiteAction,
  useObjectText,
  type SheetAction,
} from '../../../../components';
import { useRestrictions } from '../../../../store';
import { useStyles } from '../../../../theme';
import type { MapSelection } from '../../hooks/useMapSelection';
import { useStatusActions } from '../../hooks/useStatusActions';
import { CoveredObjects } from './CoveredObjects';
import { GuidanceRow } from './GuidanceRow';
import { createStyles } from './Selection.styles';
import { SelectionFigures } from './SelectionFigures';

interface SingleSelectionProps {
  object: GeoObject;
  selection: MapSelection;
  gpsPosition?: Position;
}

export function SingleSelection({
  object,
  selection,
  gpsPosition,
}: SingleSelectionProps): ReactElement {
  const { t } = useTranslation(['map', 'photos']);
  const styles = useStyles(createStyles);
  const router = useRouter();
  const editGeometryAction = useEditGeometryAction(object);
  const { pickPhotos } = useAddPhotos(object);
  const { archiveAction, deleteAction } = useStatusActions(selection);
  const fellingSiteAction = useFellingSiteAction([object.id]);
  const { getSummary } = useObjectText();
  const isRestricted = useRestrictions([object.id])?.[object.id] !== undefined;

  const moreActions: SheetAction[] = [
    ...(fellingSiteAction ? [fellingSiteAction] : []),
    {
      label: t('photos:camera'),
      icon: 'camera-outline',
      onPress: () => pickPhotos('camera'),
    },
    editGeometryAction,
    {
      label: t('selection.start'),
      icon: 'mci:selection-drag',
      onPress: selection.startMultiple,
    },
    archiveAction,
  ];

  return (
    <>
      <SheetHeader
        leading={<ObjectTile object={object} size={48} />}
        title={object.name}
        subtitle={getSummary(object)}
        onClose={selection.clear}
      />
      {(isRestricted || object.archived) && (
        <View style={styles.badges}>
          {isRestricted && (
            <Badge
              tone="warning"
              icon="lock-closed"
              label={t('selection.restricted')}
            />
          )}
          {object.archived && (
            <Badge
              icon="archive-outline"
              label={t('filters.statuses.archived')}
            />
          )}
        </View>
      )}
      <SelectionFigures object={object} />
      {gpsPosition && (
        <GuidanceRow position={gpsPosition} geometry={object.geometry} />
      )}
      <CoveredObjects
        objects={selection.coveredObjects}
        onSelect={selection.selectObject}
      />
      <View style={styles.actions}>
        <View style={styles.mainActions}>
          <NewWorkflowButton
            targetIds={[object.id]}
            style={styles.mainAction}
          />
          <OverflowMenu title={object.name} actions={moreActions} />
        </View>
        <Row>
          <Button
            variant="outline"
            label={t('selection.openDetails')}
            onPress={() => router.push(`/objects/${object.id}`)}
          />
          <Button variant="danger" {...deleteAction} />
        </Row>
      </View>
    </>
  );
}
