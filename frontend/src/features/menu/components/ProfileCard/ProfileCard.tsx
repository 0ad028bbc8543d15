import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Icon,
  Text,
  Touchable,
  useRoleName,
} from '../../../../components';
import { useWorkspace } from '../../../../store';
import { useStyles } from '../../../../theme';
import { createStyles } from './ProfileCard.styles';

export function ProfileCard({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation('menu');
  const styles = useStyles(createStyles);
  const getRoleName = useRoleName();
  const { company, member, role } = useWorkspace();
  if (!company || !member || !role) return null;

  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Avatar name={member.name} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {member.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {getRoleName(role)} · {t(`tier.${company.tier}`)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}
