import {
  countTotalPlants,
  isActiveObject,
  type GeoObject,
} from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCountOptions, useFormat } from '../../locales';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { PlantingPlanRow } from './PlantingPlanRow';
import { usePlantingPlans } from './usePlantingPlans';

/** The summary on a stand's page. */
export function PlantingPlanCard({
  stand,
}: {
  stand: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('planting');
  const format = useFormat();
  const router = useRouter();
  const { data: plans } = usePlantingPlans(stand.id);
  if (!plans || (plans.length === 0 && !isActiveObject(stand))) return null;

  const openPlan = (): void =>
    router.push(`/objects/${stand.id}/planting-plan`);
  if (plans.length === 0) {
    return (
      <Button
        variant="outline"
        icon="mci:sprout-outline"
        label={t('create')}
        onPress={openPlan}
      />
    );
  }
  const plantCount = countTotalPlants(plans, stand.areaHa);
  return (
    <Card
      variant="list"
      label={t('title')}
      accessory={
        <Text variant="label">
          {t('plantCount', toCountOptions(format, plantCount))}
        </Text>
      }
    >
      {plans.map((plan, index) => (
        <PlantingPlanRow
          key={plan.id}
          plan={plan}
          index={index}
          standAreaHa={stand.areaHa}
          onPress={openPlan}
        />
      ))}
      <Button variant="text" label={t('open')} onPress={openPlan} />
    </Card>
  );
}
