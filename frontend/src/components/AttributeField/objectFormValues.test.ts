import { OBJECT_TYPES } from '@standbook/domain';
import { buildObject } from '@standbook/domain/src/testing';
import {
  applyObjectFormValues,
  createObjectFormSchema,
  getObjectFormValues,
} from './objectFormValues';

describe('applyObjectFormValues', () => {
  it.each(OBJECT_TYPES)('changes nothing for an untouched %s form', (type) => {
    const object = buildObject({
      type,
      attrs: { extraDetails: { Source: 'Import' } },
    });
    const values = createObjectFormSchema(type).parse(
      getObjectFormValues(object),
    );

    expect(applyObjectFormValues(object, values)).toStrictEqual(object);
  });

  it('adds the edited attribute to the others', () => {
    const stand = buildObject({ attrs: { yieldClass: 'II' } });

    const edited = applyObjectFormValues(stand, {
      ...getObjectFormValues(stand),
      meanHeightM: 28,
    });

    expect(edited.attrs).toStrictEqual({ yieldClass: 'II', meanHeightM: 28 });
  });

  it('removes a cleared attribute', () => {
    const stand = buildObject({ attrs: { yieldClass: 'II' } });

    const edited = applyObjectFormValues(stand, {
      ...getObjectFormValues(stand),
      yieldClass: '',
    });

    expect(edited.attrs).toEqual({});
  });
});

describe('createObjectFormSchema', () => {
  it('applies the limits of the attribute schema', () => {
    const values = { ...getObjectFormValues(buildObject()), meanHeightM: 151 };

    const { error } = createObjectFormSchema('stand').safeParse(values);

    expect(error?.issues).toMatchObject([
      { path: ['meanHeightM'], maximum: 150 },
    ]);
  });
});
