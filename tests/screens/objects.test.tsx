import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { fillField, pressButton, setUpApp } from './support';

const app = setUpApp();

describe('object form', () => {
  it('offers the seven kinds of hunting facility', async () => {
    const [facility] = await app.company.addObjects([
      { type: 'huntingFacility' },
    ]);
    await app.openDevice(app.company.administrator, {
      path: `/objects/${facility.id}/edit`,
    });

    await pressButton(/^Kind:/);

    const names = [
      'Raised hide',
      'Feeding site',
      'Salt lick',
      'Bait site',
      'Wildlife camera',
      'Trap',
      'Other',
    ];
    expect(await screen.findAllByRole('radio')).toHaveLength(7);
    for (const name of names) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  it('saves the cadastral number and visibility of a boundary stone', async () => {
    const [stone] = await app.company.addObjects([
      { type: 'boundaryStone', name: 'Stone 1' },
    ]);
    await app.openDevice(app.company.administrator, {
      path: `/objects/${stone.id}/edit`,
    });
    await fillField('Cadastral number', '12/4');
    await pressButton(/^Visibility:/);
    fireEvent.press(
      await screen.findByRole('radio', { name: 'Partly visible' }),
    );

    await pressButton('Save');

    await waitFor(async () => {
      expect((await app.company.getObject('Stone 1')).attrs).toEqual({
        cadastralNo: '12/4',
        visibility: 'partly',
      });
    });
  });

  it('keeps a field that a colleague changed while the form was open', async () => {
    const [stand] = await app.company.addObjects([{ name: '12 a' }]);
    await app.openDevice(app.company.administrator, {
      path: `/objects/${stand.id}/edit`,
    });
    await fillField('Notes', 'Steep slope');
    await app.company.push([{ ...stand, name: '12 b' }]);
    await screen.findByText('Edit 12 b');

    await pressButton('Save');

    await waitFor(async () => {
      expect((await app.company.getObject('12 b')).attrs).toEqual({
        notes: 'Steep slope',
      });
    });
  });

  it('warns before overwriting a field that a colleague changed', async () => {
    const [stand] = await app.company.addObjects([{ name: '12 a' }]);
    const forester = await app.company.addMember('forester', {
      name: 'Jonas Keller',
    });
    await app.openDevice(app.company.administrator, {
      path: `/objects/${stand.id}/edit`,
    });
    await fillField('Name', '12 c');
    await app.company.push([{ ...stand, name: '12 b' }], forester);
    await screen.findByText('Edit 12 b');

    await pressButton('Save');

    expect(
      await screen.findByText(
        /Jonas Keller has changed this meanwhile:\s+Name: 12 b/,
      ),
    ).toBeTruthy();
  });
});

describe('object detail', () => {
  it("shows a parcel's cadastral data, owner and boundary on one page", async () => {
    const [parcel] = await app.company.addObjects([
      {
        type: 'parcel',
        name: 'North field',
        attrs: { district: 'Eichgrund', number: '12/4' },
      },
    ]);
    await app.company.push([
      {
        entity: 'owner',
        id: randomUUID(),
        regionId: parcel.regionId,
        parcelId: parcel.id,
        name: 'Ida Brandt',
        share: 100,
      },
    ]);

    await app.openDevice(app.company.administrator, {
      path: `/objects/${parcel.id}`,
    });

    expect(await screen.findByText('Ida Brandt')).toBeOnTheScreen();
    expect(screen.getByText('Eichgrund')).toBeOnTheScreen();
    expect(screen.getByText('12/4')).toBeOnTheScreen();
    expect(screen.getByLabelText('North field on the map')).toBeOnTheScreen();
  });

  it('says that an unknown object is not on this device', async () => {
    await app.openDevice(app.company.administrator, {
      path: `/objects/${randomUUID()}`,
    });

    expect(
      await screen.findByText('This object is not on this device'),
    ).toBeOnTheScreen();
  });

  it('answers a deletion that the role lacks with the denial', async () => {
    const [marker] = await app.company.addObjects([{ type: 'marker' }]);
    await app.openDevice(await app.company.addMember('fieldWorker'), {
      path: `/objects/${marker.id}`,
    });

    await pressButton('More actions');
    await pressButton('Delete');

    expect(await screen.findByText('Your role cannot do this')).toBeTruthy();
  });

  it("shows a placeholder with retry for a colleague's photo that is not on this device", async () => {
    const [stand] = await app.company.addObjects([{}]);
    await app.company.push([
      {
        entity: 'photo',
        id: randomUUID(),
        regionId: stand.regionId,
        objectId: stand.id,
        objectType: 'stand',
        attachmentId: randomUUID(),
        thumbnailAttachmentId: randomUUID(),
        width: 2048,
        height: 1536,
      },
    ]);

    await app.openDevice(app.company.administrator, {
      path: `/objects/${stand.id}`,
    });

    expect(
      await screen.findByRole('button', {
        name: 'Photo 1 of 1 is not on this device. Try again',
      }),
    ).toBeTruthy();
  });
});

describe('object history', () => {
  it('says that it needs a connection while offline', async () => {
    const [stand] = await app.company.addObjects([{}]);
    await app.openDevice(app.company.administrator, {
      path: `/objects/${stand.id}`,
    });
    app.setOnline(false);

    await pressButton(/History/);

    expect(await screen.findByText('Needs a connection')).toBeTruthy();
  });
});
