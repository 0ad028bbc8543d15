import { sumDecimals } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { useFormat } from '../../../locales';

interface ActiveAreaCardProps {
  changeHa: number;
  /** Adds the company's total before and after. */
  currentHa?: number;
}

export function ActiveAreaCard({
  changeHa,
  currentHa,
}: ActiveAreaCardProps): ReactElement {
  const { t } = useTranslation('imports');
  const format = useFormat();

  return (
    <Card variant="brand" label={t('activeArea.title')}>
      <View>
        <Text variant="figure" color="onBrand" testID="import-area-change">
          {changeHa === 0
            ? t('activeArea.unchanged')
            : format.signedHectares(changeHa)}
        </Text>
        {currentHa !== undefined && changeHa !== 0 && (
          <Text color="onBrand">
            {t('activeArea.totals', {
              before: format.hectares(currentHa),
              after: format.hectares(sumDecimals([currentHa, changeHa])),
            })}
          </Text>
        )}
      </View>
    </Card>
  );
}
