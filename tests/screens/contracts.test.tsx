import type { DraftOf, GeoObject } from '@standbook/domain';
import { buildStumpageDraft } from '@standbook/domain/src/testing';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fillField, pressButton, setUpApp } from './support';

const app = setUpApp();

/** Adds a felling site with a draft for Valley Sawmill. */
async function addContract(): Promise<{
  site: GeoObject;
  draft: DraftOf<'contract'>;
}> {
  const { company } = app;
  await company.setBilling({ tier: 'pro' });
  const [site] = await company.addObjects([
    { type: 'fellingSite', name: 'Winter felling' },
  ]);
  const draft = buildStumpageDraft({
    id: randomUUID(),
    regionId: site.regionId,
    ownerObjectId: site.id,
  });
  await company.push([draft]);
  return { site, draft };
}

it('fills in the buyer of an earlier contract with one tap', async () => {
  const { site } = await addContract();
  await app.openDevice(app.company.administrator, {
    path: `/contracts/new?fellingSiteId=${site.id}`,
  });

  await pressButton('Valley Sawmill');

  expect(screen.getByDisplayValue('buyer@sawmill.example')).toBeOnTheScreen();
});

it('refuses to sign with an empty pad', async () => {
  const { draft } = await addContract();
  await app.openDevice(app.company.administrator, {
    path: `/contracts/${draft.id}/sign`,
  });
  await pressButton('Continue to sign');

  await pressButton('Sign contract');

  expect(await screen.findByText('Please sign in the box.')).toBeOnTheScreen();
});

it('names the parcel in the language that a usage contract is given', async () => {
  const { company } = app;
  const [parcel] = await company.addObjects([
    {
      type: 'parcel',
      name: 'Mill field',
      attrs: { district: 'Eichgrund', section: '3', number: '12/4' },
    },
  ]);
  const id = randomUUID();
  await company.push([
    {
      entity: 'landUse',
      id,
      regionId: parcel.regionId,
      parcelId: parcel.id,
      useType: 'agriculture',
      amount: 50,
      unit: 'pct',
    },
  ]);
  await app.openDevice(company.administrator, {
    path: `/contracts/new?landUseId=${id}`,
  });
  await fillField('Net rent', '450');
  fireEvent.changeText(
    within(screen.getByTestId('buyer-fields')).getByLabelText('Name'),
    'Lindner Farm',
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await pressButton('Save draft');

  await waitFor(async () =>
    expect(await company.pullDocuments('contract')).toMatchObject([
      { subject: { name: 'Eichgrund, Flur 3, Nr. 12/4' } },
    ]),
  );
});
