import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetList } from '../../../database';
import { toCountOptions, useFormat } from '../../../locales';
import { useListTargetsQuery, useReadableTypes } from '../../../store';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 25;

export interface Targets {
  /** Undefined while loading. */
  list: TargetList | undefined;
  /** For example `3 objects · 22.43 ha`. */
  summary: string | undefined;
  showMore: () => void;
}

export function useTargets(objectIds: string[]): Targets {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const readableTypes = useReadableTypes();
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const { data: list } = useListTargetsQuery({
    objectIds,
    readableTypes,
    limit,
  });

  function summariseTargets({ objects, areaHa }: TargetList): string {
    const name = objectIds.length === 1 ? objects[0]?.name : undefined;
    const subject =
      name ?? t('objectCount', toCountOptions(format, objectIds.length));
    return areaHa > 0 ? `${subject} · ${format.hectares(areaHa)}` : subject;
  }

  return {
    list,
    summary: list && objectIds.length > 0 ? summariseTargets(list) : undefined,
    showMore: () => setLimit(limit + ROW_COUNT_STEP),
  };
}
