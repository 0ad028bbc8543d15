import { getNextStatus, isOverdue } from '@standbook/domain';
import dayjs from 'dayjs';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { WorkflowListItem } from '../../database';
import { getToday, toCountOptions, useFormat } from '../../locales';
import { useStyles } from '../../theme';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useChangeWorkflowStatus } from './useChangeWorkflowStatus';
import { STATUS_TONES, WORKFLOW_ICONS } from './workflowAppearance';
import { createStyles } from './WorkflowRow.styles';

interface WorkflowRowProps {
  item: WorkflowListItem;
  style?: StyleProp<ViewStyle>;
}

export function WorkflowRow({
  item: { workflow, targetCount, visibleTargets },
  style,
}: WorkflowRowProps): ReactElement {
  const { t } = useTranslation(['workflows', 'terms']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const router = useRouter();
  const changeStatus = useChangeWorkflowStatus();
  const title = t(`terms:workflowType.${workflow.type}`);
  const status = t(`terms:workflowStatus.${workflow.status}`);
  const nextStatus = getNextStatus(workflow.status);
  const isLate = isOverdue(workflow, getToday());
  const targets =
    (targetCount === 1 && visibleTargets.firstName) ||
    t('objectCount', toCountOptions(format, targetCount));
  const area =
    visibleTargets.areaHa > 0 && format.hectares(visibleTargets.areaHa);

  function describeDueDate(dueDate: string): string {
    if (dueDate === getToday()) return t('dueToday');
    const date = dayjs().isSame(dueDate, 'year')
      ? format.shortDate(dueDate)
      : format.date(dueDate);
    return t(isLate ? 'overdue' : 'due', { date });
  }
  const dueText =
    nextStatus && workflow.dueDate && describeDueDate(workflow.dueDate);

  return (
    <View style={[styles.row, style]}>
      <Touchable
        aria-label={[title, targets, area, status, dueText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.push(`/workflows/${workflow.id}`)}
        style={styles.content}
      >
        <IconTile icon={WORKFLOW_ICONS[workflow.type]} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {[targets, area].filter(Boolean).join(' · ')}
          </Text>
          <View style={styles.state}>
            <Badge label={status} tone={STATUS_TONES[workflow.status]} />
            {dueText && (
              <Text
                variant={isLate ? 'captionStrong' : 'caption'}
                color={isLate ? 'danger' : 'textMuted'}
              >
                {dueText}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {nextStatus && (
        <IconButton
          icon={nextStatus === 'done' ? 'checkmark' : 'play-outline'}
          color="primary"
          label={`${t(`advance.${nextStatus}`)}: ${title}, ${targets}`}
          onPress={() => changeStatus(workflow, nextStatus)}
        />
      )}
    </View>
  );
}
