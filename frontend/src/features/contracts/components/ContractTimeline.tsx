import type { Contract } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { useFormat } from '../../../locales';
import { useStyles } from '../../../theme';
import { listTimelineSteps } from '../lib/timelineSteps';
import { createStyles } from './ContractTimeline.styles';

export function ContractTimeline({
  contract,
}: {
  contract: Contract;
}): ReactElement {
  const { t } = useTranslation(['contracts', 'terms']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const pendingText = t(
    contract.status === 'sent' ? 'timeline.waiting' : 'timeline.notYet',
  );

  return (
    <Card testID={`contract-status-${contract.status}`}>
      <View style={styles.steps}>
        {listTimelineSteps(contract).map(({ status, reachedAt }) => (
          <View key={status} accessible style={styles.step}>
            <View
              style={[
                styles.bar,
                reachedAt !== null && styles.reachedBar,
                status === 'void' && styles.voidBar,
              ]}
            />
            <Text variant="bodyStrong" color={reachedAt ? 'text' : 'textMuted'}>
              {t(`terms:contractStatus.${status}`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {reachedAt ? format.shortDate(reachedAt) : pendingText}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
