import {
  detectContentType,
  DomainError,
  FILE_EXTENSIONS,
  LIMITS,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Field,
  IconButton,
  ListRow,
  Row,
  showToast,
  useRunAction,
} from '../../../components';
import { useServices } from '../../../platform';

const SCAN_MIME_TYPES = Object.keys(FILE_EXTENSIONS);

export interface Scan {
  name: string;
  bytes: Uint8Array;
}

interface ScanFieldProps {
  scan: Scan | null;
  error?: string;
  onChange: (scan: Scan | null) => void;
}

export function ScanField({
  scan,
  error,
  onChange,
}: ScanFieldProps): ReactElement {
  const { t } = useTranslation(['contracts', 'common', 'photos']);
  const { documentPicker, files, imagePicker } = useServices();
  const runAction = useRunAction();

  async function takePhoto(): Promise<void> {
    const result = await imagePicker.pickImages('camera');
    if (result.status === 'denied') {
      const action = {
        label: t('photos:openSettings'),
        onPress: () => imagePicker.openSettings(),
      };
      showToast({ message: t('photos:cameraDenied'), tone: 'danger', action });
    }
    const [image] = result.status === 'picked' ? result.images : [];
    if (image)
      onChange({
        name: t('paper.photoName'),
        bytes: await files.readExternalBytes(image.uri),
      });
  }

  async function pickFile(): Promise<void> {
    const file = await documentPicker.pickDocument(SCAN_MIME_TYPES);
    if (!file) return;
    if ((file.sizeBytes ?? 0) > LIMITS.attachmentBytes)
      throw new DomainError('PAYLOAD_TOO_LARGE');
    const bytes = await files.readExternalBytes(file.uri);
    // Throws for another type now, while the user can still pick again.
    detectContentType(bytes);
    onChange({ name: file.name, bytes });
  }

  return (
    <Field label={t('paper.scan')} hint={t('paper.scanHint')} error={error}>
      {scan ? (
        <Card variant="list">
          <ListRow
            icon="document-attach-outline"
            title={scan.name}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                color="textMuted"
                label={t('common:remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <Row>
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('paper.takePhoto')}
            onPress={() => runAction(takePhoto)}
          />
          <Button
            variant="outline"
            icon="folder-open-outline"
            label={t('paper.pickFile')}
            onPress={() => runAction(pickFile)}
          />
        </Row>
      )}
    </Field>
  );
}
