import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton, NewObjectSheet } from '../../../components';

export function AddButton(): ReactElement {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MapButton
        variant="primary"
        icon="add"
        label={t('add')}
        onPress={() => setIsOpen(true)}
      />
      <NewObjectSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
