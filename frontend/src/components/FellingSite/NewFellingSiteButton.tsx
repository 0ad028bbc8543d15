import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { useStartFellingSite } from './useFellingSiteAction';

export function NewFellingSiteButton({
  sourceId,
}: {
  sourceId: string;
}): ReactElement {
  const { t } = useTranslation('fellingSites');
  const startFellingSite = useStartFellingSite();

  return (
    <Button
      label={t('create.action')}
      onPress={() => startFellingSite([sourceId])}
    />
  );
}
