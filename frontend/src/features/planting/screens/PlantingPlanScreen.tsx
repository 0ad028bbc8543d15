import {
  countTotalPlants,
  type GeoObject,
  type PlantingPlan,
} from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  FigureTile,
  LoadingState,
  MiniMap,
  ObjectLoader,
  PdfProgressSheet,
  PlantingPlanRow,
  Row,
  Screen,
  ShareBar,
  Text,
  usePermissionGuard,
  usePlantingPlans,
} from '../../../components';
import { useFormat } from '../../../locales';
import { PlanSheet } from '../components/PlanSheet';
import { useExportPlan } from '../hooks/useExportPlan';
import { getUnplannedShare } from '../lib/planForm';

interface MixtureProps {
  stand: GeoObject;
  plans: PlantingPlan[];
  onEdit: (plan: PlantingPlan) => void;
}

function Mixture({ stand, plans, onEdit }: MixtureProps): ReactElement {
  const { t } = useTranslation('planting');
  const format = useFormat();
  const unplannedShare = getUnplannedShare(plans);

  return (
    <>
      <MiniMap object={stand} />
      <Row>
        <FigureTile
          variant="card"
          label={t('field.standArea')}
          value={format.area(stand.areaHa, stand.areaM2)}
        />
        <FigureTile
          variant="card"
          label={t('field.totalPlants')}
          value={format.number(countTotalPlants(plans, stand.areaHa))}
        />
      </Row>
      <Card
        label={t('field.species')}
        accessory={<Text variant="label">{t('field.plants')}</Text>}
      >
        <ShareBar
          segments={plans.map(({ share }) => ({ value: share }))}
          total={100}
        />
        {plans.map((plan, index) => (
          <PlantingPlanRow
            key={plan.id}
            plan={plan}
            index={index}
            standAreaHa={stand.areaHa}
            onPress={() => onEdit(plan)}
          />
        ))}
        {unplannedShare > 0 && (
          <Text variant="caption" color="textMuted">
            {t('unplannedShare', { share: format.percent(unplannedShare) })}
          </Text>
        )}
      </Card>
    </>
  );
}

function StandPlan({ stand }: { stand: GeoObject }): ReactElement {
  const { t } = useTranslation(['planting', 'pdf']);
  const checkPermission = usePermissionGuard();
  const { pdfExport, exportPlan } = useExportPlan();
  const { data: plans, isError, refetch } = usePlantingPlans(stand.id);
  const [editor, setEditor] = useState<{ plan: PlantingPlan | null } | null>(
    null,
  );
  const hasPlans = plans !== undefined && plans.length > 0;

  function openEditor(plan: PlantingPlan | null): void {
    if (checkPermission(['stand'], plan ? 'u' : 'c')) setEditor({ plan });
  }

  function renderBody(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!plans) return <LoadingState />;
    if (!hasPlans)
      return (
        <EmptyState
          icon="mci:sprout-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      );
    return <Mixture stand={stand} plans={plans} onEdit={openEditor} />;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={stand.name}
      footer={
        <Row fitsContent>
          <Button
            variant={hasPlans ? 'outline' : 'filled'}
            icon="add"
            label={t('addSpecies')}
            onPress={() => openEditor(null)}
          />
          {hasPlans && (
            <Button
              icon="share-outline"
              label={t('pdf:export')}
              onPress={() => exportPlan(stand)}
            />
          )}
        </Row>
      }
    >
      {renderBody()}
      {editor && plans && (
        <PlanSheet
          stand={stand}
          plan={editor.plan}
          otherPlans={plans.filter(({ id }) => id !== editor.plan?.id)}
          onClose={() => setEditor(null)}
        />
      )}
      <PdfProgressSheet pdfExport={pdfExport} />
    </Screen>
  );
}

export function PlantingPlanScreen(): ReactElement {
  const { t } = useTranslation('planting');
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ObjectLoader objectId={id}>
      {(object) =>
        object.type === 'stand' ? (
          <StandPlan stand={object} />
        ) : (
          <Screen title={t('title')} subtitle={object.name}>
            <EmptyState icon="mci:sprout-outline" title={t('onlyStands')} />
          </Screen>
        )
      }
    </ObjectLoader>
  );
}
