import type { AreaChange } from '@standbook/domain';
import dayjs from 'dayjs';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormat } from '../../../locales';
import { getObjectIcon, useTheme } from '../../../theme';

interface ChangeRowProps {
  change: AreaChange;
  isOnDevice: boolean;
}

export function ChangeRow({
  change,
  isOnDevice,
}: ChangeRowProps): ReactElement {
  const { t } = useTranslation('licence');
  const format = useFormat();
  const router = useRouter();
  const { objectIconColors } = useTheme();
  const { objectId, type, name, reason, createdAt, invoicedHa, changeHa } =
    change;
  const isAddedToday = reason === 'added' && dayjs().isSame(createdAt, 'day');

  function openObject(): void {
    router.push(`/objects/${objectId}`);
  }

  return (
    <ListRow
      icon={getObjectIcon(type)}
      iconTint={objectIconColors[type]}
      title={name}
      subtitle={t(`changes.reason.${isAddedToday ? 'addedToday' : reason}`, {
        date: format.shortDate(createdAt),
        area: format.hectares(invoicedHa),
      })}
      value={format.signedHectares(changeHa)}
      onPress={isOnDevice ? openObject : undefined}
    />
  );
}
