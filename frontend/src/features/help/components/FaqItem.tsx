import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import type { FaqEntry } from '../lib/searchFaq';
import { createStyles } from './FaqItem.styles';

interface FaqItemProps {
  entry: FaqEntry;
  /** Applies until the user opens or closes the answer. */
  isOpenByDefault: boolean;
}

export function FaqItem({
  entry,
  isOpenByDefault,
}: FaqItemProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isOpenedByUser, setIsOpenedByUser] = useState<boolean | null>(null);
  const isOpen = isOpenedByUser ?? isOpenByDefault;

  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => {
          setIsOpenedByUser(!isOpen);
        }}
        style={styles.header}
      >
        <Text variant="bodyStrong" style={styles.question}>
          {entry.question}
        </Text>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textMuted"
        />
      </Touchable>
      {isOpen && (
        <View style={styles.answer}>
          {entry.answer.split('\n\n').map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      )}
    </View>
  );
}
