import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { createStyles } from './ConfirmationDialog.styles';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const handleCancel = (): void => {
    onAnswer(false);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleCancel}
    >
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
          </ScrollView>
          <Button
            variant={isDestructive ? 'dangerFilled' : 'filled'}
            label={confirmLabel}
            onPress={() => {
              onAnswer(true);
            }}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('cancel')}
            onPress={handleCancel}
          />
        </View>
      </View>
    </Modal>
  );
}
