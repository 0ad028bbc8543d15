import {
  listMappedTypes,
  listVocabularyOptions,
  type SourceColumn,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet } from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { assignCode, listCodes } from '../lib/mappingEdits';
import { MappingRow } from './MappingRow';
import type { MappingProps } from './TypeCard';

interface CodesSheetProps extends MappingProps {
  column: SourceColumn | null;
  onClose: () => void;
}

export function CodesSheet({
  layer,
  mapping,
  column,
  onChange,
  onClose,
}: CodesSheetProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const columnName = column?.name ?? '';
  const codeList =
    column && listCodes(column, mapping, listMappedTypes(layer, mapping));
  const options = (codeList?.vocabularies ?? [])
    .flatMap((vocabulary) => listVocabularyOptions(vocabulary, format.language))
    .filter(
      ({ value }, index, all) =>
        all.findIndex((other) => other.value === value) === index,
    );

  return (
    <Sheet
      isOpen={column !== null}
      onClose={onClose}
      title={t('codes.title', { column: columnName })}
      subtitle={t('codes.hint')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <View>
        {codeList?.codes.map(({ value, count, term }) => (
          <MappingRow
            key={value}
            title={value}
            subtitle={t('featureCount', toCountOptions(format, count))}
            nullLabel={t('targets.extraDetail')}
            options={options}
            value={term}
            onChange={(nextTerm) =>
              onChange(assignCode(mapping, columnName, value, nextTerm))
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
