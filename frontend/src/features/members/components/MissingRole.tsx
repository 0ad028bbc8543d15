import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';

export function MissingRole(): ReactElement {
  const { t } = useTranslation('members');

  return (
    <Screen title={t('role.title')}>
      <EmptyState
        icon="help-circle-outline"
        title={t('role.missingTitle')}
        message={t('role.missingMessage')}
      />
    </Screen>
  );
}
