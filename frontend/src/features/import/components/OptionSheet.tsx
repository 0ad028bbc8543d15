import type { ReactElement } from 'react';
import { OptionList, Sheet, type Option } from '../../../components';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;
/** The option for null. Others are prefixed, so that no column name can equal it. */
const NULL_KEY = 'null';

export interface ChoiceProps<Value extends string | null> {
  options: Option<NonNullable<Value>>[];
  /** Adds a first option that selects null. */
  nullLabel?: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface OptionSheetProps<
  Value extends string | null,
> extends ChoiceProps<Value> {
  title: string;
  subtitle?: string;
  isOpen: boolean;
  onClose: () => void;
}

function toKey(value: string | null): string {
  return value === null ? NULL_KEY : `value:${value}`;
}

export function getChoiceLabel<Value extends string | null>({
  options,
  value,
  nullLabel = '',
}: ChoiceProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? nullLabel;
}

export function OptionSheet<Value extends string | null>({
  options,
  nullLabel,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const nullIcon = options[0]?.icon && ('remove-circle-outline' as const);
  const keyedOptions = [
    ...(nullLabel
      ? [{ value: NULL_KEY, label: nullLabel, icon: nullIcon }]
      : []),
    ...options.map((option) => ({ ...option, value: toKey(option.value) })),
  ];

  function selectKey(key: string): void {
    const option = options.find((other) => toKey(other.value) === key);
    if (key !== toKey(value)) onChange((option?.value ?? null) as Value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} isTall={isSearchable}>
      <OptionList
        options={keyedOptions}
        selectedValues={[toKey(value)]}
        onSelect={selectKey}
        isSearchable={isSearchable}
      />
    </Sheet>
  );
}
