import type { ImportAccount, SkippedGroup } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureTile, ListRow, Notice, Row } from '../../../components';
import { toCountOptions, useErrorMessage, useFormat } from '../../../locales';
import { getObjectIcon, useTheme } from '../../../theme';

interface AccountCardsProps {
  account: ImportAccount;
  /** Selects the wording: what will happen, or what has. */
  tense: 'forecast' | 'result';
}

export function AccountCards({
  account,
  tense,
}: AccountCardsProps): ReactElement {
  const { t } = useTranslation(['imports', 'terms']);
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { objectIconColors } = useTheme();
  const { storedByType, skippedGroups, landUseCount, unreadValueCount } =
    account;

  function listFeatureNumbers({
    reason,
    count,
    featureNumbers,
  }: SkippedGroup): string | undefined {
    if (['excluded', 'unchanged', 'alreadyPresent'].includes(reason))
      return undefined;
    const numbers = [...featureNumbers].sort((first, second) => first - second);
    const ellipsis = count > numbers.length ? ', …' : '';
    return t('account.featureNumbers', {
      numbers: numbers.join(', ') + ellipsis,
    });
  }

  return (
    <>
      <Row minItemWidth={84}>
        {(['storedCount', 'updatedCount', 'skippedCount'] as const).map(
          (key) => (
            <FigureTile
              key={key}
              variant="card"
              label={t(`account.${tense}.${key}`)}
              value={format.number(account[key])}
              testID={`import-${tense}-${key}`}
            />
          ),
        )}
      </Row>
      {(storedByType.length > 0 || landUseCount > 0) && (
        <Card label={t('account.content')} variant="list">
          {storedByType.map(({ type, count }) => (
            <ListRow
              key={type}
              icon={getObjectIcon(type)}
              iconTint={objectIconColors[type]}
              title={t(`terms:objectType.${type}`)}
              value={format.number(count)}
            />
          ))}
          {landUseCount > 0 && (
            <ListRow
              icon="pie-chart-outline"
              iconTint={objectIconColors.parcel}
              title={t('account.landUses')}
              value={format.number(landUseCount)}
            />
          )}
        </Card>
      )}
      {skippedGroups.length > 0 && (
        <Card label={t('account.reasons')} variant="list">
          {skippedGroups.map((group) => (
            <ListRow
              key={group.error?.code ?? group.reason}
              title={
                group.error
                  ? getErrorMessage(group.error)
                  : t(`reasons.${group.reason}`)
              }
              subtitle={listFeatureNumbers(group)}
              value={format.number(group.count)}
            />
          ))}
        </Card>
      )}
      {unreadValueCount > 0 && (
        <Notice
          tone="info"
          message={t(
            'account.unread',
            toCountOptions(format, unreadValueCount),
          )}
        />
      )}
    </>
  );
}
