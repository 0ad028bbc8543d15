import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { Row } from '../Row';
import { LandUseTypeSheet } from './LandUseTypeSheet';
import type { LandUseForm } from './useLandUseForm';

export function LandUseActions({ form }: { form: LandUseForm }): ReactElement {
  const { t } = useTranslation(['parcels', 'common']);
  const checkPermission = usePermissionGuard();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <Row>
        <Button
          variant="outline"
          icon="add"
          label={t('landUse.add')}
          accessibilityLabel={t('landUse.addTitle')}
          onPress={() => {
            setIsAdding(checkPermission(['parcel'], 'c'));
          }}
        />
        <Button
          label={t('common:save')}
          isDisabled={!form.isDirty || form.violation !== null}
          isLoading={form.isSaving}
          onPress={form.submit}
        />
      </Row>
      <LandUseTypeSheet
        isOpen={isAdding}
        title={t('landUse.addTitle')}
        onSelect={form.addRow}
        onClose={() => {
          setIsAdding(false);
        }}
      />
    </>
  );
}
