import { fitCamera, type Bounds } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Import } from '../../../api';
import {
  Button,
  Row,
  useConfirm,
  usePermissionGuard,
  useRunAction,
} from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { cameraMoved, useApiClient, useAppDispatch } from '../../../store';
import { useImportScope } from '../hooks/useImportScope';
import { countWritten } from '../lib/importStatus';

interface ResultActionsProps {
  record: Import;
  onUndoStarted: () => void;
}

export function ResultActions({
  record,
  onUndoStarted,
}: ResultActionsProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const api = useApiClient();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const checkPermission = usePermissionGuard();
  const size = useWindowDimensions();
  const { regionId } = useImportScope();

  function showOnMap(bounds: Bounds | null): void {
    if (bounds)
      dispatch(cameraMoved({ regionId, camera: fitCamera(bounds, size) }));
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  async function undoImport(): Promise<void> {
    const types = record.account.storedByType.map(({ type }) => type);
    if (!checkPermission(types, 'd')) return;
    const isConfirmed = await confirm({
      title: t('undo.title', toCountOptions(format, countWritten(record))),
      message: t('undo.message'),
      confirmLabel: t('undo.action'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => api.imports.undo(record.id))))
      onUndoStarted();
  }

  return (
    <Row>
      <Button variant="outline" label={t('common:undo')} onPress={undoImport} />
      <Button
        label={t('result.showOnMap')}
        onPress={() => showOnMap(record.bounds)}
      />
    </Row>
  );
}
