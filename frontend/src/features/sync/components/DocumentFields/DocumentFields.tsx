import {
  getContractLinesByHeading,
  type AnyDocument,
  type Photo,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  MiniMap,
  PhotoStrip,
  Text,
  useSharePhoto,
} from '../../../../components';
import { useFieldContext } from '../../hooks/useFieldContext';
import {
  listDocumentFields,
  type DocumentField,
} from '../../lib/documentFields';
import { CorrectionField } from './CorrectionField';

function FieldValue({
  label,
  text,
}: Pick<DocumentField, 'label' | 'text'>): ReactElement | null {
  if (text === '') return null;

  return (
    <View accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

function PhotoContent({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('photos');
  const sharePhoto = useSharePhoto(photo);

  return (
    <>
      <PhotoStrip companyId={photo.companyId} photos={[photo]} />
      <Button
        variant="outline"
        icon="share-outline"
        label={t('share')}
        onPress={sharePhoto}
      />
    </>
  );
}

interface DocumentFieldsProps {
  document: AnyDocument;
  /** The document's path in the enclosing `FormProvider`. Without it, all fields are read-only. */
  formPath?: string;
}

/** Everything that a user saved in `document`. Its texts can be selected and copied. */
export function DocumentFields({
  document,
  formPath,
}: DocumentFieldsProps): ReactElement {
  const context = useFieldContext([document]);
  const contractSections =
    document.entity === 'contract'
      ? [...getContractLinesByHeading(document, context.format.language)]
      : [];

  return (
    <>
      {document.entity === 'geoObject' && (
        <MiniMap object={document} height={120} />
      )}
      {document.entity === 'photo' && <PhotoContent photo={document} />}
      {listDocumentFields(document, context).map(
        ({ key, label, text, input }) =>
          formPath && input ? (
            <CorrectionField
              key={key}
              name={`${formPath}.${key}`}
              label={label}
              input={input}
            />
          ) : (
            <FieldValue key={key} label={label} text={text} />
          ),
      )}
      {contractSections.map(([heading, lines]) => (
        <FieldValue key={heading} label={heading} text={lines.join('\n')} />
      ))}
    </>
  );
}
