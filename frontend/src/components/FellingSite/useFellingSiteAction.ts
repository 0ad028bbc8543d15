import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../store';
import type { SheetAction } from '../ActionSheet';
import { useHasSiteSourceQuery } from './fellingSiteApi';

/** Bounds the geometries that a selection change loads. */
const MAX_SELECTED_COUNT = 200;

/** Returns a function that opens the form for a felling site from the objects of `ids`. */
export function useStartFellingSite(): (ids: string[]) => void {
  const router = useRouter();
  return (ids) =>
    router.push({
      pathname: '/felling-sites/new',
      params: { ids: ids.join(',') },
    });
}

/** Returns null unless the role may create felling sites and `ids` include a possible source. */
export function useFellingSiteAction(ids: string[]): SheetAction | null {
  const { t } = useTranslation('fellingSites');
  const startFellingSite = useStartFellingSite();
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
    onPress: () => startFellingSite(ids),
  };
}
