import { OBJECT_TYPES } from '@standbook/domain';
import { buildObject } from '@standbook/domain/src/testing';
import { applyFormValues, createFormSchema, getFormValues } from './objectForm';

describe('applyFormValues', () => {
  it.each(OBJECT_TYPES)('changes nothing for an untouched %s form', (type) => {
    const object = buildObject({
      type,
      attrs: { extraDetails: { Source: 'Import' } },
    });
    const values = createFormSchema(type).parse(getFormValues(object));

    expect(applyFormValues(object, values)).toStrictEqual(object);
  });

  it('adds the edited attribute to the others', () => {
    const stand = buildObject({ attrs: { yieldClass: 'II' } });

    const edited = applyFormValues(stand, {
      ...getFormValues(stand),
      meanHeightM: 28,
    });

    expect(edited.attrs).toStrictEqual({ yieldClass: 'II', meanHeightM: 28 });
  });

  it('removes a cleared attribute', () => {
    const stand = buildObject({ attrs: { yieldClass: 'II' } });

    const edited = applyFormValues(stand, {
      ...getFormValues(stand),
      yieldClass: '',
    });

    expect(edited.attrs).toEqual({});
  });
});

describe('createFormSchema', () => {
  it('applies the limits of the attribute schema', () => {
    const values = { ...getFormValues(buildObject()), meanHeightM: 151 };

    const { error } = createFormSchema('stand').safeParse(values);

    expect(error?.issues).toMatchObject([
      { path: ['meanHeightM'], maximum: 150 },
    ]);
  });
});
