import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales';
import { Badge } from '../Badge';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

interface RevisionCardProps {
  icon: IconName;
  title: string;
  updatedAt: string;
  isCurrent: boolean;
  isLosing: boolean;
  /** What changed, and any action. */
  children: ReactNode;
}

export function RevisionCard({
  icon,
  title,
  updatedAt,
  isCurrent,
  isLosing,
  children,
}: RevisionCardProps): ReactElement {
  const { t } = useTranslation('history');
  const format = useFormat();

  return (
    <Card testID="revision">
      <ListRow
        icon={icon}
        title={title}
        subtitle={format.dateTime(updatedAt)}
        trailing={
          (isCurrent || isLosing) && (
            <View>
              <Badge
                tone={isLosing ? 'warning' : 'success'}
                label={t(isLosing ? 'conflict' : 'current')}
              />
            </View>
          )
        }
      />
      {isLosing && (
        <Text variant="caption" color="warning">
          {t('conflictMessage')}
        </Text>
      )}
      {children}
    </Card>
  );
}
