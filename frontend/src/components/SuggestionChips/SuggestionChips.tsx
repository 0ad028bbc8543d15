import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { createStyles } from './SuggestionChips.styles';

interface SuggestionChipsProps {
  accessibilityLabel: string;
  suggestions: string[];
  icon?: IconName;
  onSelect: (suggestion: string) => void;
}

/** Completions for the text field above. */
export function SuggestionChips({
  accessibilityLabel,
  suggestions,
  icon,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (suggestions.length === 0) return null;

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.chips}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          icon={icon}
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}
