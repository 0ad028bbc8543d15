import type { GeoObject, ObjectType } from '@standbook/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  setUpApp,
  takePhoto,
  type TestDevice,
} from './support';

const app = setUpApp();

async function openSaveSheet(type: ObjectType): Promise<TestDevice> {
  const device = await app.openDevice(app.company.administrator, {
    path: `/draw?type=${type}`,
  });
  await screen.findByRole('button', { name: 'My position' });
  act(() => device.services.map.tapPosition([11, 48]));
  await pressButton('Save');
  await screen.findByLabelText('Name');
  return device;
}

async function chooseOption(field: RegExp, name: string): Promise<void> {
  await pressButton(field);
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function pressSave(): Promise<void> {
  await screen.findByRole('button', { name: 'Save and next', disabled: false });
  await pressButton('Save');
}

async function waitForSavedObject(): Promise<GeoObject> {
  return waitFor(async () => {
    const [object] = await app.company.pullDocuments('geoObject');
    if (!object) throw new Error('The server has no object yet');
    return object;
  });
}

describe('the save sheet', () => {
  it("drops the previous type's details when the type changes", async () => {
    await openSaveSheet('huntingFacility');
    await chooseOption(/^Kind:/, 'Salt lick');

    await chooseOption(/^Type:/, 'Marker');
    await pressSave();

    const { name, attrs } = await waitForSavedObject();
    expect({ name, attrs }).toEqual({ name: 'Marker 1', attrs: {} });
  });

  it('shows an invalid detail beside its field', async () => {
    await openSaveSheet('habitatTree');
    await fillField('Diameter', '2000');

    await pressSave();

    expect(await screen.findByText(/1,000/)).toBeOnTheScreen();
  });

  it('leads to the system settings when the camera is denied', async () => {
    const { services } = await openSaveSheet('marker');
    services.imagePicker.enqueueResult({ status: 'denied' });

    await pressButton('Take a photo');
    await pressButton('Settings');

    expect(services.imagePicker.getSettingsOpenCount()).toBe(1);
  });

  it('does not save a removed photo', async () => {
    await takePhoto(await openSaveSheet('marker'));

    await pressButton('Remove photo 1');
    await pressSave();

    await waitForSavedObject();
    expect(await app.company.pullDocuments('photo')).toEqual([]);
  });
});
