import { sumDecimals, type AreaChange } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { useFormat } from '../../../locales';
import { useCollapsedList } from '../hooks/useCollapsedList';
import type { RegionArea } from '../lib/loadLicenceOverview';
import { ChangeRow } from './ChangeRow';

interface ChangesCardProps {
  changes: AreaChange[];
  /** The company-wide change, which the rows add up to. Null if it is unknown. */
  changeHa: number | null;
  regions: RegionArea[];
}

export function ChangesCard({
  changes,
  changeHa,
  regions,
}: ChangesCardProps): ReactElement {
  const { t } = useTranslation('licence');
  const format = useFormat();
  const { visibleItems, expandButton } = useCollapsedList(changes);
  const unlistedHa =
    changeHa === null
      ? 0
      : sumDecimals([changeHa, ...changes.map((change) => -change.changeHa)]);

  return (
    <Card variant="list" label={t('changes.title')} testID="licence-changes">
      {visibleItems.map((change) => (
        <ChangeRow
          key={change.objectId}
          change={change}
          isOnDevice={regions.some(
            ({ id, isLocal }) => isLocal && id === change.regionId,
          )}
        />
      ))}
      {expandButton}
      {unlistedHa !== 0 && (
        <ListRow
          icon="ellipsis-horizontal"
          title={t('changes.unlisted')}
          subtitle={t('changes.unlistedHint')}
          value={format.signedHectares(unlistedHa)}
        />
      )}
      {changes.length === 0 && unlistedHa === 0 && (
        <ListRow
          icon="checkmark"
          title={t('changes.none')}
          subtitle={t('changes.noneHint')}
        />
      )}
    </Card>
  );
}
