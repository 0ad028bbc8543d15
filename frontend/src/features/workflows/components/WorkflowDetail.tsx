import {
  getNextStatus,
  isOverdue,
  WORKFLOW_STATUSES,
  type Workflow,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipGroup,
  KeyValueRow,
  Notice,
  PdfProgressSheet,
  Row,
  Screen,
  Text,
  useAuthorName,
  useChangeWorkflowStatus,
  usePdfExport,
  useShowOnMap,
} from '../../../components';
import { getToday, useFormat } from '../../../locales';
import { useMemberNames } from '../hooks/useMemberNames';
import { useTargets } from '../hooks/useTargets';
import { renderWorkOrder } from '../lib/workOrder/renderWorkOrder';
import { TargetsCard } from './TargetsCard';
import { TargetsMap } from './TargetsMap';
import { WorkflowMenu } from './WorkflowMenu';

export function WorkflowDetail({
  workflow,
}: {
  workflow: Workflow;
}): ReactElement {
  const { t } = useTranslation(['workflows', 'terms', 'pdf']);
  const format = useFormat();
  const showOnMap = useShowOnMap();
  const changeStatus = useChangeWorkflowStatus();
  const getAuthorName = useAuthorName(workflow.companyId);
  const pdfExport = usePdfExport();
  const targets = useTargets(workflow.objectIds);
  const assigneeName = useMemberNames().getAssigneeName(workflow.assigneeId);
  const title = t(`terms:workflowType.${workflow.type}`);
  const nextStatus = getNextStatus(workflow.status);
  const dueDate = workflow.dueDate
    ? format.date(workflow.dueDate)
    : t('noDueDate');

  const showTargets = (): unknown =>
    showOnMap(targets.list?.visibleIds ?? [], workflow.regionId);
  const exportWorkOrder = (): unknown =>
    pdfExport.exportPdf(
      `${t('order.title')} ${title} ${getToday()}`,
      (context) => renderWorkOrder(context, workflow, assigneeName),
    );

  return (
    <Screen
      title={title}
      subtitle={targets.summary}
      actions={<WorkflowMenu workflow={workflow} onShowOnMap={showTargets} />}
      footer={
        <Row fitsContent>
          <Button
            variant={nextStatus ? 'outline' : 'filled'}
            icon="share-outline"
            label={t('pdf:export')}
            onPress={exportWorkOrder}
          />
          {nextStatus && (
            <Button
              icon={nextStatus === 'done' ? 'checkmark' : 'play-outline'}
              label={t(`advance.${nextStatus}`)}
              onPress={() => changeStatus(workflow, nextStatus)}
            />
          )}
        </Row>
      }
    >
      {isOverdue(workflow, getToday()) && (
        <Notice
          tone="danger"
          icon="time-outline"
          title={t('overdue', { date: dueDate })}
        />
      )}
      <TargetsMap objectIds={workflow.objectIds} onPress={showTargets} />

      <ChipGroup
        accessibilityLabel={t('field.status')}
        options={WORKFLOW_STATUSES.map((value) => ({
          value,
          label: t(`terms:workflowStatus.${value}`),
        }))}
        value={workflow.status}
        onSelect={(status) => {
          if (status !== workflow.status) void changeStatus(workflow, status);
        }}
      />

      {workflow.notes.trim() !== '' && (
        <Card label={t('field.notes')}>
          <Text selectable>{workflow.notes}</Text>
        </Card>
      )}
      <Card>
        <KeyValueRow label={t('field.dueDate')} value={dueDate} />
        <KeyValueRow label={t('field.assignee')} value={assigneeName} />
        <KeyValueRow
          label={t('field.createdBy')}
          value={getAuthorName(workflow.createdBy)}
        />
        <KeyValueRow
          label={t('field.createdAt')}
          value={format.date(workflow.createdAt)}
        />
      </Card>
      <TargetsCard targets={targets} />
      <PdfProgressSheet pdfExport={pdfExport} />
    </Screen>
  );
}
