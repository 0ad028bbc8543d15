import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ExportSheet,
  OptionList,
  OverflowMenu,
  Sheet,
  type SheetAction,
} from '../../../components';
import {
  listTableIds,
  TABLE_SORTS,
  type TableQuery,
  type TableSort,
} from '../../../database';
import { useDatabase } from '../../../store';

interface TableMenuProps {
  query: TableQuery;
  objectCount: number;
  onSortChange: (sort: TableSort) => void;
}

export function TableMenu({
  query,
  objectCount,
  onSortChange,
}: TableMenuProps): ReactElement {
  const { t } = useTranslation(['table', 'export', 'imports']);
  const router = useRouter();
  const database = useDatabase();
  const [openSheet, setOpenSheet] = useState<'sort' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const rowActions: SheetAction[] = [
    {
      label: t('sort.title'),
      description: t(`sort.${query.sort}`),
      icon: 'swap-vertical',
      onPress: () => setOpenSheet('sort'),
    },
    {
      label: t('export:title'),
      icon: 'share-outline',
      onPress: () => setOpenSheet('export'),
    },
  ];
  const importAction: SheetAction = {
    label: t('imports:open'),
    icon: 'mci:file-import-outline',
    onPress: () => router.push('/imports/new'),
  };

  return (
    <>
      <OverflowMenu
        title={t('title')}
        actions={[...(objectCount > 0 ? rowActions : []), importAction]}
      />
      <Sheet
        isOpen={openSheet === 'sort'}
        onClose={closeSheet}
        title={t('sort.title')}
      >
        <OptionList
          options={TABLE_SORTS.map((value) => ({
            value,
            label: t(`sort.${value}`),
          }))}
          selectedValues={[query.sort]}
          onSelect={(sort) => {
            onSortChange(sort);
            closeSheet();
          }}
        />
      </Sheet>
      <ExportSheet
        isOpen={openSheet === 'export'}
        onClose={closeSheet}
        objectCount={objectCount}
        listObjectIds={() =>
          database.read((reader) => listTableIds(reader, query))
        }
      />
    </>
  );
}
