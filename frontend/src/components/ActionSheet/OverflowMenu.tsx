import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface OverflowMenuProps {
  actions: readonly SheetAction[];
  title?: string;
  accessibilityLabel?: string;
  variant?: 'outline' | 'plain';
}

export function OverflowMenu({
  actions,
  title,
  accessibilityLabel,
  variant,
}: OverflowMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={accessibilityLabel ?? t('moreActions')}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title={title ?? t('moreActions')}
        actions={actions}
      />
    </>
  );
}
