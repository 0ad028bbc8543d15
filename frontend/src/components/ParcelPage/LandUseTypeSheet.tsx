import { LAND_USE_TYPES, type LandUseType } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../OptionList';
import { Sheet } from '../Sheet';

interface LandUseTypeSheetProps {
  isOpen: boolean;
  title: string;
  selectedType?: LandUseType;
  onSelect: (useType: LandUseType) => void;
  onClose: () => void;
}

export function LandUseTypeSheet({
  isOpen,
  title,
  selectedType,
  onSelect,
  onClose,
}: LandUseTypeSheetProps): ReactElement {
  const { t } = useTranslation('terms');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall>
      <OptionList
        isSearchable
        options={LAND_USE_TYPES.map((value) => ({
          value,
          label: t(`landUseType.${value}`),
        }))}
        selectedValues={selectedType ? [selectedType] : []}
        onSelect={(useType) => {
          onClose();
          onSelect(useType);
        }}
      />
    </Sheet>
  );
}
