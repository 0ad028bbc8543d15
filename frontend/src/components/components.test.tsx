import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  NumberField,
  OverlayProvider,
  SelectField,
  Sheet,
  Text,
  useZodForm,
} from '.';
import { createI18n } from '../locales';

const priceSchema = z.object({
  cents: z.int().min(0),
  species: z.enum(['BU', 'FI']).nullable(),
});
const SPECIES_OPTIONS = [
  { value: 'BU', label: 'Beech' },
  { value: 'FI', label: 'Spruce' },
];

function PriceForm({
  onSave,
}: {
  onSave: (values: unknown) => void;
}): ReactElement {
  const { control, handleSubmit } = useZodForm(priceSchema, {
    cents: 5450,
    species: null,
  });

  return (
    <>
      <NumberField control={control} name="cents" label="Price" kind="money" />
      <SelectField
        control={control}
        name="species"
        label="Species"
        options={SPECIES_OPTIONS}
      />
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

function renderWithProviders(element: ReactElement): void {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <OverlayProvider>{element}</OverlayProvider>
    </I18nextProvider>,
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('form fields', () => {
  it('shows cents as euros', () => {
    renderWithProviders(<PriceForm onSave={jest.fn()} />);

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('54.5');
  });

  it('saves euros typed with a decimal comma as cents', async () => {
    const onSave = jest.fn();
    renderWithProviders(<PriceForm onSave={onSave} />);

    fireEvent.changeText(screen.getByLabelText('Price'), '19,99');
    pressButton('Save');

    await waitFor(() =>
      expect(onSave).toHaveBeenCalledWith({ cents: 1999, species: null }),
    );
  });

  it('keeps an ambiguous amount and shows an error beside it', async () => {
    renderWithProviders(<PriceForm onSave={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText('Price'), '1.500');
    pressButton('Save');

    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.500');
  });

  it('shows the option chosen in the sheet', async () => {
    renderWithProviders(<PriceForm onSave={jest.fn()} />);

    pressButton('Species: Choose');
    fireEvent.press(screen.getByRole('radio', { name: 'Spruce' }));

    expect(
      await screen.findByRole('button', { name: 'Species: Spruce' }),
    ).toBeOnTheScreen();
  });
});

describe('a sheet with unsaved changes', () => {
  function requestClose(): jest.Mock {
    const onClose = jest.fn();
    renderWithProviders(
      <Sheet isOpen hasUnsavedChanges title="Rename" onClose={onClose}>
        <Text>Name</Text>
      </Sheet>,
    );
    pressButton('Close');
    return onClose;
  }

  it('closes when the user discards them', async () => {
    const onClose = requestClose();

    pressButton('Discard');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('stays open when the user keeps editing', async () => {
    const onClose = requestClose();

    pressButton('Keep editing');

    await waitFor(() =>
      expect(screen.queryByText('Discard your changes?')).toBeNull(),
    );
    expect(onClose).not.toHaveBeenCalled();
  });
});
