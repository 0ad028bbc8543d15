import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, OptionList, Sheet } from '../../../components';
import { TABLE_SORTS, type TableSort } from '../../../database';

interface SortButtonProps {
  sort: TableSort;
  onChange: (sort: TableSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('table');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('sort.title')}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title={t('sort.title')}
      >
        <OptionList
          options={TABLE_SORTS.map((value) => ({
            value,
            label: t(`sort.${value}`),
          }))}
          selectedValues={[sort]}
          onSelect={(value) => {
            onChange(value);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
