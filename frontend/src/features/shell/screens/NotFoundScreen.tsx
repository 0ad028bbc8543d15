import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { MessagePage } from '../components/MessagePage/MessagePage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');

  return (
    <MessagePage
      actions={
        <Button
          label={t('openMap')}
          icon="map-outline"
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <EmptyState
        icon="trail-sign-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </MessagePage>
  );
}
