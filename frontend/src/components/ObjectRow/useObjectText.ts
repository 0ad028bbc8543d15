import type { ListedObject } from '@standbook/domain';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales';
import { describeObject, formatKeyFigure } from './objectText';

interface ObjectText {
  getSummary: (object: ListedObject) => string;
  getKeyFigure: (object: ListedObject) => string | undefined;
}

export function useObjectText(): ObjectText {
  const { t } = useTranslation('objects');
  const format = useFormat();

  return {
    getSummary: (object) =>
      describeObject(object, { t, format, currentYear: dayjs().year() }),
    getKeyFigure: (object) => formatKeyFigure(object, format),
  };
}
