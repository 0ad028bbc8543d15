import dayjs from 'dayjs';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Row,
  Screen,
  showToast,
  useAndroidBack,
  useRunAction,
} from '../../../../components';
import { useServices, type ExportFile } from '../../../../platform';
import { useStyles, useTheme } from '../../../../theme';
import { createStyles } from './Screenshot.styles';
import { ScreenshotCard, type MapSnapshot } from './ScreenshotCard';

interface ScreenshotPreviewProps {
  snapshot: MapSnapshot;
  onClose: () => void;
}

export function ScreenshotPreview({
  snapshot,
  onClose,
}: ScreenshotPreviewProps): ReactElement {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const styles = useStyles(createStyles);
  const { photoLibrary, shareSheet, viewCapture } = useServices();
  const runAction = useRunAction();
  const cardRef = useRef<View>(null);
  const [phase, setPhase] = useState<
    'loading' | 'ready' | 'saving' | 'sharing'
  >('loading');
  useAndroidBack(onClose);

  async function captureFile(): Promise<ExportFile> {
    if (!cardRef.current)
      throw new Error('The screenshot card is not mounted.');
    return {
      name: `${snapshot.regionName} ${dayjs(snapshot.takenAt).format('YYYY-MM-DD HHmm')}.png`,
      mimeType: 'image/png',
      bytes: await viewCapture.capturePng(cardRef.current),
    };
  }

  async function saveFile(file: ExportFile): Promise<void> {
    if ((await photoLibrary.saveImage(file)) === 'denied') {
      showToast({ message: t('screenshot.denied'), tone: 'danger' });
      return;
    }
    showToast({ message: t('screenshot.saved') });
    onClose();
  }

  async function exportPicture(nextPhase: 'saving' | 'sharing'): Promise<void> {
    setPhase(nextPhase);
    await runAction(async () => {
      const file = await captureFile();
      await (nextPhase === 'saving'
        ? saveFile(file)
        : shareSheet.shareFile(file));
    });
    setPhase('ready');
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Screen
        title={t('screenshot.title')}
        leading="close"
        onLeadingPress={onClose}
        footer={
          <Row>
            <Button
              variant="outline"
              icon="share-outline"
              label={t('screenshot.share')}
              isLoading={phase === 'sharing'}
              isDisabled={phase !== 'ready'}
              onPress={() => exportPicture('sharing')}
            />
            <Button
              icon="download-outline"
              label={t('screenshot.save')}
              isLoading={phase === 'saving'}
              isDisabled={phase !== 'ready'}
              onPress={() => exportPicture('saving')}
            />
          </Row>
        }
      >
        <View style={styles.frame}>
          <ScreenshotCard
            ref={cardRef}
            snapshot={snapshot}
            onImageLoad={() =>
              setPhase((current) => (current === 'loading' ? 'ready' : current))
            }
          />
        </View>
      </Screen>
    </View>
  );
}
