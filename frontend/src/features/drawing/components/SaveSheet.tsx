import {
  getGeometryKind,
  measureAreaM2,
  measureGeometry,
  type GeoObject,
  type Geometry,
  type ObjectType,
} from '@standbook/domain';
import { useMemo, type ReactElement } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  RestrictionPreview,
  Row,
  Sheet,
  usePhotoPicker,
} from '../../../components';
import { useFormat, type Formatter } from '../../../locales';
import type { DraftControls } from '../hooks/useDraft';
import { useSaveForm } from '../hooks/useSaveForm';
import { useSaveObject, type SavedObject } from '../hooks/useSaveObject';
import { DraftPhotos } from './DraftPhotos';
import { NewObjectFields } from './NewObjectFields';
import { OverlapNotice } from './OverlapNotice';

function describeSize(geometry: Geometry, format: Formatter): string {
  const { areaHa, perimeterM } = measureGeometry(geometry);
  switch (getGeometryKind(geometry)) {
    case 'area':
      return format.area(areaHa, areaHa === 0 ? measureAreaM2(geometry) : 0);
    case 'line':
      return format.metres(perimeterM);
    case 'point':
      return '';
  }
}

interface SaveSheetProps {
  controls: DraftControls;
  type: ObjectType;
  geometry: Geometry;
  savedObject: GeoObject | null;
  suggestName: (type: ObjectType) => string;
  onSaved: (object: SavedObject) => void;
  /** Called instead of `onSaved` when the user goes on to the next point. */
  onSavedInSeries: (object: SavedObject) => void;
  onClose: () => void;
}

export function SaveSheet({
  controls,
  type,
  geometry,
  savedObject,
  suggestName,
  onSaved,
  onSavedInSeries,
  onClose,
}: SaveSheetProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const format = useFormat();
  const form = useSaveForm(
    controls,
    { type, activeForest: savedObject?.activeForest ?? false, attrs: {} },
    suggestName,
  );
  const { object, placement, hasPlacementError, retryPlacement, saveObject } =
    useSaveObject({ form, draft: controls.draft, geometry, savedObject });
  const picker = usePhotoPicker((newPhotos) =>
    controls.updateDraft(({ photos }) => ({
      photos: [...photos, ...newPhotos],
    })),
  );
  const { isSubmitting } = useFormState({ control: form.control });
  const kindAttribute = useWatch({ control: form.control, name: 'attrs.kind' });
  const size = useMemo(
    () => describeSize(geometry, format),
    [geometry, format],
  );
  const overlaps = placement?.overlaps ?? [];
  const canCutOut = overlaps.some(({ remainder }) => remainder !== null);
  const isDisabled = !placement || picker.isPicking || isSubmitting;

  const footer = (
    <Row fitsContent>
      {canCutOut && (
        <Button
          variant="outline"
          label={t('overlap.keep')}
          isDisabled={isDisabled}
          onPress={() => saveObject({ onSaved })}
        />
      )}
      {!savedObject && geometry.type === 'Point' && (
        <Button
          variant="outline"
          label={t('save.saveAndNext')}
          isDisabled={isDisabled}
          onPress={() => saveObject({ onSaved: onSavedInSeries })}
        />
      )}
      <Button
        icon={canCutOut ? 'cut-outline' : 'checkmark'}
        label={canCutOut ? t('overlap.cutOut') : t('common:save')}
        isLoading={isSubmitting || (!placement && !hasPlacementError)}
        isDisabled={isDisabled}
        onPress={() => saveObject({ cutsOut: canCutOut, onSaved })}
      />
    </Row>
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={savedObject ? t('save.titleEdit') : t('save.titleNew')}
      subtitle={[savedObject?.name, size].filter(Boolean).join(' · ')}
      footer={footer}
    >
      {!savedObject && (
        <FormProvider {...form}>
          <NewObjectFields kind={getGeometryKind(geometry)} />
          <DraftPhotos controls={controls} picker={picker} />
        </FormProvider>
      )}
      {overlaps.length > 0 && <OverlapNotice overlaps={overlaps} />}
      {object.type === 'otherArea' && !object.activeForest && (
        <RestrictionPreview
          area={object}
          isRoad={kindAttribute === 'forestRoad'}
        />
      )}
      {hasPlacementError && (
        <Notice
          tone="danger"
          message={t('save.checkFailed')}
          action={{ label: t('common:retry'), onPress: retryPlacement }}
        />
      )}
    </Sheet>
  );
}
