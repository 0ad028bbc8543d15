import type { ObjectType } from '@standbook/domain';
import { useTranslation } from 'react-i18next';

import { drawingApi } from '../lib/drawingApi';

/** Returns a function that numbers the next object of a type, such as "Stand 13". */
export function useNameSuggestion(
  regionId: string,
): (type: ObjectType) => string {
  const { t } = useTranslation('terms');
  const { data: countsByType } =
    drawingApi.useCountObjectsByTypeQuery(regionId);

  return (type) =>
    `${t(`objectType.${type}`)} ${(countsByType?.[type] ?? 0) + 1}`;
}
