import type { Contract, ContractSignature } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  KeyValueRow,
  Notice,
  Text,
  useAttachment,
  type Tone,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useStyles } from '../../../theme';
import type { ContractExport } from '../hooks/useContractExport';
import {
  useHashVerification,
  type VerificationStatus,
} from '../hooks/useHashVerification';
import { createStyles } from './SignatureCards.styles';

const VERIFICATION_TONES: Record<VerificationStatus, Tone> = {
  checking: 'neutral',
  verified: 'success',
  mismatch: 'danger',
  unavailable: 'neutral',
};

function SignatureImage({
  companyId,
  attachmentId,
}: {
  companyId: string;
  attachmentId: string;
}): ReactElement | null {
  const { t } = useTranslation('contracts');
  const styles = useStyles(createStyles);
  const attachment = useAttachment(companyId, attachmentId);
  if (attachment.status === 'missing') return null;

  return (
    <View style={styles.paper}>
      {attachment.status === 'ready' && (
        <Image
          accessible
          accessibilityLabel={t('sign.signature')}
          source={{ uri: attachment.uri }}
          resizeMode="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

interface SignatureCardProps {
  contract: Contract;
  signature: ContractSignature;
  contractExport: ContractExport;
}

export function SignatureCard({
  contract,
  signature,
  contractExport,
}: SignatureCardProps): ReactElement {
  const { t } = useTranslation(['contracts', 'terms', 'common']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { status, retry } = useHashVerification(contract, signature);
  const { method, signerName, signedAt, imageAttachment, hash } = signature;
  const isPaper = method === 'paper';
  const badge = (
    <Badge
      label={t(`signature.${status}`)}
      tone={VERIFICATION_TONES[status]}
      icon={status === 'verified' ? 'shield-checkmark' : undefined}
    />
  );

  return (
    <Card label={t('sign.signature')} accessory={badge}>
      {imageAttachment && !isPaper && (
        <SignatureImage
          key={imageAttachment}
          companyId={contract.companyId}
          attachmentId={imageAttachment}
        />
      )}
      <KeyValueRow label={t('signature.signer')} value={signerName} />
      <KeyValueRow
        label={t(isPaper ? 'paper.date' : 'signature.time')}
        value={isPaper ? format.date(signedAt) : format.dateTime(signedAt)}
      />
      <KeyValueRow
        label={t('signature.method')}
        value={t(`terms:signatureMethod.${method}`)}
      />
      <View style={styles.hash}>
        <Text variant="captionStrong">{t('signature.hash')}</Text>
        <Text
          variant="caption"
          color="textMuted"
          selectable
          testID="signature-hash"
        >
          {hash.replace(/.{8}(?!$)/g, '$& ')}
        </Text>
      </View>
      {status === 'mismatch' && (
        <Notice tone="danger" message={t('signature.mismatchMessage')} />
      )}
      {status === 'unavailable' && (
        <Notice
          tone="neutral"
          message={t('signature.unavailableMessage')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {contract.status === 'signed' && method !== 'email' && (
        <Button
          variant="outline"
          icon="ribbon-outline"
          label={t('signature.exportCopy')}
          onPress={contractExport.exportSignedCopy}
        />
      )}
      {imageAttachment && isPaper && (
        <Button
          variant="outline"
          icon="scan-outline"
          label={t('paper.exportScan')}
          onPress={() => contractExport.exportScan(imageAttachment)}
        />
      )}
    </Card>
  );
}
