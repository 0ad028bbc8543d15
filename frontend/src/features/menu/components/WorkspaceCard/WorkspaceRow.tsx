import type { Company, Operation, Region } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconButton,
  Text,
  Touchable,
  useAdministratorGuard,
} from '../../../../components';
import { useStyles } from '../../../../theme';
import { RenameForm } from './RenameForm';
import { createStyles } from './WorkspaceCard.styles';

interface WorkspaceRowProps {
  item: Company | Operation | Region;
  onSwitchPress: () => void;
}

export function WorkspaceRow({
  item,
  onSwitchPress,
}: WorkspaceRowProps): ReactElement {
  const { t } = useTranslation('menu');
  const styles = useStyles(createStyles);
  const runAsAdministrator = useAdministratorGuard();
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming)
    return <RenameForm item={item} onClose={() => setIsRenaming(false)} />;

  return (
    <View style={styles.row}>
      <Touchable onPress={onSwitchPress} style={styles.texts}>
        <Text variant="label" color="onBrandMuted">
          {t(`${item.entity}.label`)}
        </Text>
        <Text variant="bodyStrong" color="onBrand" numberOfLines={2}>
          {item.name}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="create-outline"
        color="onBrandMuted"
        label={t(`${item.entity}.rename`)}
        onPress={() => runAsAdministrator(() => setIsRenaming(true))}
      />
      <IconButton
        variant="plain"
        icon="chevron-down"
        color="onBrand"
        label={t(`${item.entity}.switch`)}
        onPress={onSwitchPress}
      />
    </View>
  );
}
