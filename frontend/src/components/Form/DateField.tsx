import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimePicker from 'react-native-ui-datepicker';
import { useFormat } from '../../locales';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PickerInput } from '../Input';
import { Sheet } from '../Sheet';
import { createStyles } from './DateField.styles';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

const MONDAY = 1;
const CALENDAR_ICONS = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  isClearable?: boolean;
}

/** The form value is an ISO date (`YYYY-MM-DD`) or null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  isDisabled,
  ...layoutProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const calendarStyles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isoDate = field.value as string | null | undefined;

  function selectDate(nextIsoDate: string | null): void {
    field.onChange(nextIsoDate);
    setIsOpen(false);
  }

  return (
    <Field {...layoutProps} error={fieldState.error?.message}>
      <PickerInput
        label={layoutProps.label}
        text={isoDate ? format.date(isoDate) : ''}
        placeholder={t('field.chooseDate')}
        icon="calendar-outline"
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title={layoutProps.label}
      >
        <DateTimePicker
          mode="single"
          date={isoDate ?? undefined}
          locale={format.language}
          firstDayOfWeek={MONDAY}
          components={CALENDAR_ICONS}
          styles={calendarStyles}
          onChange={({ date }) => {
            selectDate(dayjs(date).format('YYYY-MM-DD'));
          }}
        />
        {isClearable && isoDate ? (
          <Button
            variant="outline"
            label={t('clear')}
            onPress={() => {
              selectDate(null);
            }}
          />
        ) : null}
      </Sheet>
    </Field>
  );
}
