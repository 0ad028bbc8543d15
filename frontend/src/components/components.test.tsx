import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormSheet,
  NumberField,
  OverlayProvider,
  SelectField,
  Sheet,
  Text,
  TextField,
  useZodForm,
} from '.';
import { createI18n } from '../locales';
import { fontAssets } from '../theme';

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
      <OverlayProvider>
        <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
      </OverlayProvider>
    </I18nextProvider>,
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

// Otherwise the first icon loads its font and updates after its test has ended.
beforeAll(() => loadAsync(fontAssets));

describe('form fields', () => {
  it('shows cents as euros', () => {
    renderWithProviders(<PriceForm onSave={jest.fn()} />);

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('54.50');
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

    expect(
      await screen.findByText('Enter a number, without thousands separators.'),
    ).toBeOnTheScreen();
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

describe('a form sheet', () => {
  function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { control, formState } = useZodForm(z.object({ name: z.string() }), {
      name: '12 a',
    });
    return (
      <FormSheet
        title="Rename"
        formState={formState}
        onSubmit={jest.fn()}
        onClose={onClose}
      >
        <TextField control={control} name="name" label="Name" />
      </FormSheet>
    );
  }

  it('closes at once while it is unedited', () => {
    const onClose = jest.fn();
    renderWithProviders(<NameSheet onClose={onClose} />);

    pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks before it discards an edit', async () => {
    renderWithProviders(<NameSheet onClose={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Name'), '12 b');

    pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
