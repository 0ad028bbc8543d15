import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales';

const MAX_NAME_COUNT = 3;

/** Returns a function that writes `A, B, C and 12 more`. */
export function useNameList(): (
  names: readonly string[],
  totalCount?: number,
) => string {
  const { t } = useTranslation('objects');
  const format = useFormat();

  return (names, totalCount = names.length) => {
    const shownNames = names.slice(0, MAX_NAME_COUNT);
    const otherCount = totalCount - shownNames.length;
    return otherCount > 0
      ? t('action.nameList', {
          names: shownNames.join(', '),
          formattedCount: format.number(otherCount),
        })
      : shownNames.join(', ');
  };
}
