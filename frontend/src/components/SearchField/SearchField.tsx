import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from '../Input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible label. */
  placeholder: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      color="textMuted"
      label={t('field.clearSearch')}
      onPress={() => {
        props.onChangeText('');
      }}
    />
  );

  return (
    <Input
      {...props}
      role="searchbox"
      accessibilityLabel={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={20} color="textMuted" />}
      trailing={props.value === '' ? null : clearButton}
    />
  );
}
