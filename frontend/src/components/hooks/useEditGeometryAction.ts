import { getGeometryKind, type GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../ActionSheet';
import { usePermissionGuard } from './usePermissionGuard';

const ACTIONS_BY_KIND = {
  area: { labelKey: 'action.editOutline', icon: 'mci:vector-polyline-edit' },
  line: { labelKey: 'action.editLine', icon: 'mci:vector-polyline-edit' },
  point: { labelKey: 'action.move', icon: 'move-outline' },
} as const;

export function useEditGeometryAction(object: GeoObject): SheetAction {
  const { t } = useTranslation('objects');
  const router = useRouter();
  const checkPermission = usePermissionGuard();
  const { labelKey, icon } = ACTIONS_BY_KIND[getGeometryKind(object.geometry)];

  return {
    label: t(labelKey),
    icon,
    onPress() {
      if (checkPermission([object.type], 'u'))
        router.push(`/draw?objectId=${object.id}`);
    },
  };
}
