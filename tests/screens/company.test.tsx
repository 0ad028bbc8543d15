import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, setUpApp } from './support';

const app = setUpApp();

describe('an administrator', () => {
  it.each([
    { entity: 'company', label: 'Company name' },
    { entity: 'operation', label: 'Operation name' },
  ] as const)(
    'renames the $entity in the side menu',
    async ({ entity, label }) => {
      await app.openDevice(app.company.administrator);
      await pressButton('Open menu');
      await pressButton(`Rename ${entity}`);
      await fillField(label, 'Hochwald');

      await pressButton('Save');

      await waitFor(async () => {
        expect(await app.company.pullDocuments(entity)).toMatchObject([
          { name: 'Hochwald' },
        ]);
      });
    },
  );

  it.each(['Data table', 'Workflows', 'Settings', 'Help & support'])(
    'opens "%s" from the side menu',
    async (name) => {
      await app.openDevice(app.company.administrator);
      await pressButton('Open menu');

      await pressButton(name);

      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it.each([
    { page: 'address', label: 'Address', field: 'address' },
    { page: 'terms', label: 'Terms and conditions', field: 'conditions' },
  ])('saves the $page on a page of its own', async ({ page, label, field }) => {
    await app.openDevice(app.company.administrator, {
      path: `/settings/${page}`,
    });
    await fillField(label, 'First line\nSecond line');

    await pressButton('Save');

    await waitFor(async () => {
      expect(await app.company.pullDocuments('company')).toMatchObject([
        { [field]: 'First line\nSecond line' },
      ]);
    });
  });
});
