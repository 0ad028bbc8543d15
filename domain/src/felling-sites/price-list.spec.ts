import { listMissingPrices } from './price-list';

it('leaves out an assortment that the target has in another letter case', () => {
  const source = [{ assortment: 'Firewood' }, { assortment: 'Pallet log' }];

  expect(listMissingPrices(source, [{ assortment: 'firewood' }])).toEqual([
    { assortment: 'Pallet log' },
  ]);
});
