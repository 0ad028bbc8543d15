import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../store';
import type { SheetAction } from '../ActionSheet';
import { useHasSiteSourceQuery } from './fellingSiteApi';

/** Bounds the geometries that a selection change loads. */
const MAX_SELECTED_COUNT = 200;

/** Returns null unless the role may create felling sites and `ids` include a possible source. */
export function useFellingSiteAction(ids: string[]): SheetAction | null {
  const { t } = useTranslation('fellingSites');
  const router = useRouter();
  const { can } = usePermissions();
  const isPossible =
    can('fellingSite', 'c') &&
    ids.length > 0 &&
    ids.length <= MAX_SELECTED_COUNT;
  const { data: hasSource } = useHasSiteSourceQuery(ids, { skip: !isPossible });
  if (!isPossible || !hasSource) return null;

  return {
    label: t('create.action'),
    icon: 'mci:axe',
    onPress: () => {
      router.push({
        pathname: '/felling-sites/new',
        params: { ids: ids.join(',') },
      });
    },
  };
}
