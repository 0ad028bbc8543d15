import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../../components';
import { selectSession, useAppSelector, useWorkspace } from '../../../../store';
import { useStyles } from '../../../../theme';
import { getInitials } from '../../lib/getInitials';
import { createStyles } from './ProfileCard.styles';

export function ProfileCard(): ReactElement | null {
  const { t } = useTranslation(['menu', 'terms']);
  const styles = useStyles(createStyles);
  const session = useAppSelector(selectSession);
  const { company, role } = useWorkspace();
  if (!session || !company || !role) return null;

  const roleName = role.builtinKey
    ? t(`terms:builtinRole.${role.builtinKey}`)
    : role.name;

  return (
    <View accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.3}>
          {getInitials(session.name)}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {session.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {roleName} · {t(`tier.${company.tier}`)}
        </Text>
      </View>
    </View>
  );
}
