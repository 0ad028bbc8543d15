import {
  getGeometryKind,
  measureAreaM2,
  measureGeometry,
  type Geometry,
} from '@standbook/domain';
import { useMemo, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, RestrictionPreview, Sheet } from '../../../components';
import { useFormat, type Formatter } from '../../../locales';
import { useSaveForm, type SaveRequest } from '../hooks/useSaveForm';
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

interface SaveSheetProps extends SaveRequest {
  onClose: () => void;
}

export function SaveSheet({
  onClose,
  ...request
}: SaveSheetProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const format = useFormat();
  const { geometry, savedObject } = request;
  const {
    form,
    object,
    placement,
    hasPlacementError,
    retryPlacement,
    saveObject,
  } = useSaveForm(request);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const otherAreaKind = useWatch({ control, name: 'otherAreaKind' });
  const size = useMemo(
    () => describeSize(geometry, format),
    [geometry, format],
  );
  const overlaps = placement?.overlaps ?? [];
  const canCutOut = overlaps.some(({ remainder }) => remainder !== null);

  const footer = (
    <>
      {canCutOut && (
        <Button
          variant="outline"
          label={t('overlap.keep')}
          isDisabled={isSubmitting}
          onPress={() => saveObject({ cutsOut: false })}
        />
      )}
      <Button
        icon={canCutOut ? 'cut-outline' : 'checkmark'}
        label={canCutOut ? t('overlap.cutOut') : t('common:save')}
        isLoading={isSubmitting || (!placement && !hasPlacementError)}
        isDisabled={hasPlacementError}
        onPress={() => saveObject({ cutsOut: canCutOut })}
      />
    </>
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
        <NewObjectFields control={control} kind={getGeometryKind(geometry)} />
      )}
      {overlaps.length > 0 && <OverlapNotice overlaps={overlaps} />}
      {object.type === 'otherArea' && !object.activeForest && (
        <RestrictionPreview
          area={object}
          isRoad={otherAreaKind === 'forestRoad'}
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
