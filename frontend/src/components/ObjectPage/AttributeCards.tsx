import {
  formatAttributeValue,
  getAttributeValue,
  listAttributeDefinitions,
  type GeoObject,
  type SpeciesShare,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Card } from '../Card';
import { KeyValueRow } from '../KeyValueRow';
import { Text } from '../Text';
import { SpeciesMixCard } from './SpeciesMixCard';
import { useAttributeFormatter } from '../hooks/useAttributeFormatter';

/** A longer card keeps its secondary attributes behind "More details". */
const MAX_EXPANDED_ROW_COUNT = 6;

export function AttributeCards({
  object,
}: {
  object: GeoObject;
}): ReactElement {
  const { t } = useTranslation(['objects', 'common']);
  const formatter = useAttributeFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const attributes = listAttributeDefinitions(object.type).flatMap(
    (definition) => {
      const value = getAttributeValue(object, definition);
      if (value === undefined) return [];
      const text = formatAttributeValue(definition, value, formatter);
      return {
        ...definition,
        label: definition.label[formatter.language],
        value,
        text,
      };
    },
  );
  const speciesMix = attributes.find(({ kind }) => kind === 'speciesShares');
  const notes = attributes.find(({ kind }) => kind === 'longText');
  const rows = attributes.filter(
    (attribute) => attribute !== speciesMix && attribute !== notes,
  );
  const isCollapsed = !isExpanded && rows.length > MAX_EXPANDED_ROW_COUNT;
  const shownRows = rows.filter(
    ({ isSecondary }) => !(isCollapsed && isSecondary),
  );
  const hasActiveSwitch = object.type === 'otherArea';

  return (
    <>
      {speciesMix && (
        <SpeciesMixCard
          label={speciesMix.label}
          speciesShares={speciesMix.value as SpeciesShare[]}
        />
      )}
      {(rows.length > 0 || hasActiveSwitch) && (
        <Card label={t('detail.details')}>
          {shownRows.map(({ key, label, text }) => (
            <KeyValueRow key={key} label={label} value={text} />
          ))}
          {isCollapsed && (
            <Button
              variant="text"
              icon="chevron-down"
              label={t('form.moreDetails')}
              onPress={() => {
                setIsExpanded(true);
              }}
            />
          )}
          {hasActiveSwitch && (
            <KeyValueRow
              label={t('field.activeForest')}
              value={t(object.activeForest ? 'common:yes' : 'common:no')}
            />
          )}
        </Card>
      )}
      {attributes.length === 0 && !hasActiveSwitch && (
        <Card label={t('detail.details')}>
          <Text color="textMuted">{t('detail.noDetails')}</Text>
        </Card>
      )}
      {notes && (
        <Card label={notes.label}>
          <Text selectable>{notes.text}</Text>
        </Card>
      )}
    </>
  );
}
