import {
  getAttributeValue,
  listAttributeDefinitions,
  type GeoObject,
} from '@standbook/domain';
import {
  formatFlag,
  TEXT_INPUT,
  toFields,
  type DocumentField,
  type FieldContext,
} from './documentField';

export function listObjectFields(
  object: GeoObject,
  context: FieldContext,
): DocumentField[] {
  const { format, getTitle, describeObjectField } = context;
  const ownFields = [
    'geometry',
    ...(object.type === 'otherArea' ? ['activeForest'] : []),
  ].flatMap((key) => {
    const field = describeObjectField(object, key);
    return field ? { key, ...field } : [];
  });
  const attributeFields = listAttributeDefinitions(object.type).map(
    (definition): DocumentField => ({
      key: definition.key,
      label: definition.label[format.language],
      text:
        getAttributeValue(object, definition) === undefined
          ? ''
          : (describeObjectField(object, `attrs.${definition.key}`)?.text ??
            ''),
      input: { kind: 'attribute', definition },
    }),
  );
  const importedFields = Object.entries(object.attrs.extraDetails ?? {}).map(
    ([label, text]) => ({ key: `extraDetails.${label}`, label, text }),
  );

  return [
    ...toFields([['name', object.name, TEXT_INPUT]], context),
    ...ownFields,
    ...attributeFields,
    ...importedFields,
    ...toFields(
      [
        ['parentId', object.parentId && getTitle(object.parentId)],
        ['archived', formatFlag(object.archived, context)],
      ],
      context,
    ),
  ];
}
