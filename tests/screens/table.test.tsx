import { buildPoint } from '@standbook/domain/src/testing';
import { screen, within } from '@testing-library/react-native';

import { setUpApp } from './support';

const app = setUpApp();

describe('the data table', () => {
  it('tints and locks only a restricted row', async () => {
    await app.company.addObjects([
      { type: 'otherArea', name: 'Game meadow' },
      { type: 'marker', name: 'Barrier', geometry: buildPoint(12, 48) },
    ]);
    await app.openDevice(app.company.administrator, { path: '/table' });
    const tint = { backgroundColor: '#fdf4dd' };

    const restrictedRow = await screen.findByRole('button', {
      name: /^Game meadow/,
    });
    const otherRow = screen.getByRole('button', { name: /^Barrier/ });

    expect(restrictedRow).toHaveStyle(tint);
    expect(
      within(restrictedRow).UNSAFE_queryAllByProps({ name: 'lock-closed' }),
    ).not.toEqual([]);
    expect(otherRow).not.toHaveStyle(tint);
    expect(
      within(otherRow).UNSAFE_queryAllByProps({ name: 'lock-closed' }),
    ).toEqual([]);
  });
});
