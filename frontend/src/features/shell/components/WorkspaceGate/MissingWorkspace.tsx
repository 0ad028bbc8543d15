import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  type IconName,
  LoadingState,
} from '../../../../components';
import { useServices } from '../../../../platform';
import {
  selectSyncStatus,
  signOut,
  useAppDispatch,
  useAppSelector,
  useSyncClient,
} from '../../../../store';
import type { SyncStatus } from '../../../../sync';
import { useTheme } from '../../../../theme';
import { MessagePage } from '../MessagePage/MessagePage';

type Cause = 'loading' | 'offline' | 'error' | 'storageFull' | 'noCompany';

const ICONS = {
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
  storageFull: 'alert-circle-outline',
  noCompany: 'business-outline',
} satisfies Record<string, IconName>;

function getCause(status: SyncStatus): Cause {
  switch (status.kind) {
    case 'syncing':
      return 'loading';
    case 'offline':
      return 'offline';
    case 'error':
      if (status.reason === 'rejected') return 'noCompany';
      return status.reason === 'storage' ? 'storageFull' : 'error';
    case 'synced':
      return 'noCompany';
  }
}

export function MissingWorkspace(): ReactElement {
  const { t } = useTranslation(['shell', 'common', 'auth', 'account']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const syncClient = useSyncClient();
  const { reportError } = useServices().crashReporter;
  const status = useAppSelector(selectSyncStatus);
  const cause = getCause(status);
  const isFailure = cause === 'error' || cause === 'storageFull';
  const hasUnsentWork = status.pendingCount + status.rejectedCount > 0;

  const actions = (
    <>
      {cause === 'noCompany' && (
        <Button
          label={t('auth:join.link')}
          icon="mail-open-outline"
          onPress={() => router.push('/join')}
        />
      )}
      {cause !== 'loading' && (
        <Button
          variant={cause === 'noCompany' ? 'outline' : 'filled'}
          label={t('common:retry')}
          icon="refresh"
          onPress={() => syncClient.syncNow()}
        />
      )}
      {hasUnsentWork && (
        <Button
          label={t('workspace.showUnsentWork')}
          variant="outline"
          onPress={() => router.push('/sync')}
        />
      )}
      <Button
        label={t('workspace.signOut')}
        variant="text"
        onPress={() => dispatch(signOut()).catch(reportError)}
      />
      {cause === 'noCompany' && (
        <Button
          label={t('account:deletion.title')}
          variant="text"
          onPress={() => router.push('/settings/account/delete')}
        />
      )}
    </>
  );

  return (
    <MessagePage actions={actions}>
      {cause === 'loading' ? (
        <LoadingState message={t('workspace.loading')} />
      ) : (
        <EmptyState
          icon={ICONS[cause]}
          iconTint={isFailure ? colors.danger : undefined}
          title={t(`workspace.${cause}.title`)}
          message={t(`workspace.${cause}.message`)}
        />
      )}
    </MessagePage>
  );
}
