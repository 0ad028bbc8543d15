import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './OptionList.styles';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  iconTint?: string;
  isLocked?: boolean;
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
  isSearchable?: boolean;
}

function getIndicator(isMultiple: boolean, isSelected: boolean): IconName {
  if (isMultiple) return isSelected ? 'checkbox' : 'square-outline';
  return isSelected ? 'radio-button-on' : 'radio-button-off';
}

export function OptionList<Value extends string>({
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  isSearchable = false,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const searchTerm = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );

  return (
    <>
      {isSearchable && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
        />
      )}
      {searchTerm !== '' && matches.length === 0 && (
        <Text color="textMuted" align="center">
          {t('field.noMatches')}
        </Text>
      )}
      <View>
        {matches.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Touchable
              key={option.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              isDisabled={option.isLocked}
              onPress={() => {
                onSelect(option.value);
              }}
              style={styles.option}
            >
              {option.icon && (
                <IconTile icon={option.icon} tint={option.iconTint} size={36} />
              )}
              <View style={styles.texts}>
                <Text variant={isSelected ? 'bodyStrong' : 'body'}>
                  {option.label}
                </Text>
                {option.description ? (
                  <Text variant="caption" color="textMuted">
                    {option.description}
                  </Text>
                ) : null}
              </View>
              <Icon
                name={
                  option.isLocked
                    ? 'lock-closed'
                    : getIndicator(isMultiple, isSelected)
                }
                color={isSelected ? 'primary' : 'inputBorder'}
              />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
