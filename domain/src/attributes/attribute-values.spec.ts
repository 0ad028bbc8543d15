import type { ObjectType } from '../vocabulary';
import {
  formatAttributeValue,
  listAttributeDefinitions,
  type AttributeFormatter,
  type AttributeValue,
} from './attribute-values';

const formatter: AttributeFormatter = {
  language: 'de',
  formatNumber: (value) => value.toLocaleString('de'),
  formatDate: (date) => date,
};

describe('formatAttributeValue', () => {
  it.each<[ObjectType, string, AttributeValue, string]>([
    ['stand', 'establishmentYear', 1931, '1931'],
    ['stand', 'meanHeightM', 28.5, '28,5\u00a0m'],
    ['stand', 'stockingDegree', 0.9, '0,9'],
    [
      'stand',
      'speciesShares',
      [
        { species: 'BU', share: 70 },
        { species: 'FI', share: null },
      ],
      'Rotbuche 70\u00a0% · Fichte',
    ],
    ['calamity', 'cause', 'windthrow', 'Windwurf'],
    [
      'habitatTree',
      'microhabitats',
      ['cavity', 'crownDeadwood'],
      'Höhlen · Kronentotholz',
    ],
    ['habitatTree', 'isDead', false, 'Nein'],
  ])('formats %s.%s', (type, key, value, expected) => {
    const texts = listAttributeDefinitions(type)
      .filter((definition) => definition.key === key)
      .map((definition) => formatAttributeValue(definition, value, formatter));

    expect(texts).toEqual([expected]);
  });
});
