import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';

const COLLAPSED_ITEM_COUNT = 5;

interface CollapsedList<Item> {
  visibleItems: Item[];
  /** Null when every item is visible. */
  expandButton: ReactElement | null;
}

export function useCollapsedList<Item>(items: Item[]): CollapsedList<Item> {
  const { t } = useTranslation('licence');
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - COLLAPSED_ITEM_COUNT;
  if (isExpanded || hiddenCount <= 0)
    return { visibleItems: items, expandButton: null };

  return {
    visibleItems: items.slice(0, COLLAPSED_ITEM_COUNT),
    expandButton: (
      <Button
        variant="text"
        icon="chevron-down"
        label={t('showMore', { total: hiddenCount })}
        onPress={() => {
          setIsExpanded(true);
        }}
      />
    ),
  };
}
