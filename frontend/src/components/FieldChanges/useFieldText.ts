import {
  formatAttributeValue,
  getAttributeValue,
  listAttributeDefinitions,
  type GeoObject,
} from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales';
import { useObjectText } from '../ObjectRow';
import { useAttributeFormatter } from '../hooks/useAttributeFormatter';

interface FieldText {
  label: string;
  text: string;
}

/**
 * Returns a function that labels and formats the field at `path`, as
 * `listChangedFields` names it. It returns null for metadata and status fields.
 */
export function useFieldText(): (
  object: GeoObject,
  path: string,
) => FieldText | null {
  const { t } = useTranslation(['objects', 'common']);
  const format = useFormat();
  const formatter = useAttributeFormatter();
  const { getKeyFigure } = useObjectText();

  function describeAttribute(
    object: GeoObject,
    path: string,
  ): FieldText | null {
    const definition = listAttributeDefinitions(object.type).find(
      ({ key }) => path === `attrs.${key}`,
    );
    if (!definition) return null;
    const value = getAttributeValue(object, definition);
    return {
      label: definition.label[formatter.language],
      text:
        value === undefined
          ? t('form.emptyValue')
          : formatAttributeValue(definition, value, formatter),
    };
  }

  function describeGeometry(object: GeoObject): FieldText {
    if (object.geometry.type !== 'Point')
      return { label: t('field.geometry'), text: getKeyFigure(object) ?? '' };
    const [longitude, latitude] = object.geometry.coordinates;
    return {
      label: t('field.position'),
      text: `${format.degrees(latitude)} ${format.degrees(longitude)}`,
    };
  }

  return (object, path) => {
    switch (path) {
      case 'name':
        return { label: t('field.name'), text: object.name };
      case 'activeForest':
        return {
          label: t('field.activeForest'),
          text: t(object.activeForest ? 'common:yes' : 'common:no'),
        };
      case 'geometry':
        return describeGeometry(object);
      default:
        return describeAttribute(object, path);
    }
  };
}
