import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { ExportSheet, type ExportSheetProps } from './ExportSheet';

export function ExportButton(
  props: Pick<ExportSheetProps, 'objectCount' | 'listObjectIds'>,
): ReactElement {
  const { t } = useTranslation('export');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('title')}
        isDisabled={props.objectCount === 0}
        onPress={() => setIsOpen(true)}
      />
      <ExportSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
