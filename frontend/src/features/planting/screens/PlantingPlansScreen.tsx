import { skipToken } from '@reduxjs/toolkit/query';
import { countTotalPlants, TERMS } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconButton,
  ListRow,
  PdfProgressSheet,
  Screen,
  UnavailableState,
} from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { usePermissions, useWorkspace } from '../../../store';
import { useExportPlan } from '../hooks/useExportPlan';
import {
  useListPlannedStandsQuery,
  type PlannedStand,
} from '../lib/plantingApi';

const PAGE_SIZE = 50;

export function PlantingPlansScreen(): ReactElement {
  const { t } = useTranslation(['planting', 'workflows']);
  const format = useFormat();
  const router = useRouter();
  const { region } = useWorkspace();
  const canRead = usePermissions().can('stand', 'r');
  const { pdfExport, exportPlan } = useExportPlan();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useListPlannedStandsQuery(
    canRead && region ? region.id : skipToken,
  );
  const plannedStands = query.data;

  function renderRow({ stand, plans }: PlannedStand): ReactElement {
    const plantCount = t(
      'plantCount',
      toCountOptions(format, countTotalPlants(plans, stand.areaHa)),
    );
    const speciesNames = plans.map(
      ({ species }) => TERMS[format.language].species[species],
    );
    return (
      <ListRow
        key={stand.id}
        icon="mci:sprout-outline"
        title={stand.name}
        subtitle={`${plantCount} · ${speciesNames.join(', ')}`}
        onPress={() => router.push(`/objects/${stand.id}/planting-plan`)}
        trailing={
          <IconButton
            icon="share-outline"
            color="primary"
            label={t('exportFor', { name: stand.name })}
            onPress={() => exportPlan(stand)}
          />
        }
      />
    );
  }

  function renderBody(): ReactElement {
    if (!canRead || query.isError || !plannedStands?.length) {
      return (
        <UnavailableState
          isAllowed={canRead}
          query={query}
          icon="mci:sprout-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{
            label: t('list.openTable'),
            onPress: () => router.dismissTo('/table'),
          }}
        />
      );
    }
    return (
      <Card variant="list">
        {plannedStands.slice(0, limit).map(renderRow)}
        {plannedStands.length > limit && (
          <Button
            variant="text"
            label={t('workflows:showMore')}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </Card>
    );
  }

  return (
    <Screen title={t('listTitle')} subtitle={region?.name}>
      {renderBody()}
      <PdfProgressSheet pdfExport={pdfExport} />
    </Screen>
  );
}
