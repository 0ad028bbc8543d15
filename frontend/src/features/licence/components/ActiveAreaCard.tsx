import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, type IconName } from '../../../components';
import { useFormat } from '../../../locales';
import { useStyles } from '../../../theme';
import type { LicenceOverview } from '../lib/loadLicenceOverview';
import { createStyles } from './ActiveAreaCard.styles';

function getTrendIcon(changeHa: number): IconName {
  if (changeHa === 0) return 'checkmark';
  return changeHa > 0 ? 'trending-up' : 'trending-down';
}

export function ActiveAreaCard({
  overview,
}: {
  overview: LicenceOverview;
}): ReactElement {
  const { t } = useTranslation(['licence', 'menu']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { company, activeHa, changeHa, isComplete } = overview;

  return (
    <Card
      variant="brand"
      label={t(isComplete ? 'activeArea' : 'activeAreaAtLeast')}
      accessory={
        <View style={styles.pill}>
          <Text variant="badge" color="brand">
            {t(`menu:tier.${company.tier}`)}
          </Text>
        </View>
      }
      testID="licence-summary"
    >
      <Text
        variant="display"
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {format.hectares(activeHa)}
      </Text>
      {changeHa === null ? (
        <Text color="onBrandMuted">
          {t(isComplete ? 'noInvoice' : 'incomplete')}
        </Text>
      ) : (
        <View accessible style={styles.change}>
          <View style={styles.pill}>
            <Icon name={getTrendIcon(changeHa)} size={16} color="brand" />
            <Text variant="bodyStrong" color="brand">
              {format.signedHectares(changeHa)}
            </Text>
          </View>
          <Text color="onBrandMuted">{t('sinceInvoice')}</Text>
        </View>
      )}
    </Card>
  );
}
