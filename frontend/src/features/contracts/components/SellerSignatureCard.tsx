import { getPartyRoles, type Contract } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  KeyValueRow,
  ListRow,
  usePermissionGuard,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useStyles } from '../../../theme';
import { createStyles } from './SignatureCards.styles';
import { SignatureDrawing } from './SignatureDrawing';

export function SellerSignatureCard({
  contract,
}: {
  contract: Contract;
}): ReactElement | null {
  const { t } = useTranslation('contracts');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { sellerSignature } = contract;
  if (!sellerSignature) return null;
  const role = getPartyRoles(contract, format.language).seller;

  return (
    <Card label={t('seller.label', { role })}>
      <View style={styles.paper}>
        <SignatureDrawing path={sellerSignature.path} />
      </View>
      <KeyValueRow
        label={sellerSignature.signerName}
        value={format.date(sellerSignature.signedAt)}
      />
    </Card>
  );
}

export function SellerSignaturePrompt({
  contract,
}: {
  contract: Contract;
}): ReactElement {
  const { t } = useTranslation('contracts');
  const router = useRouter();
  const checkPermission = usePermissionGuard();

  function openPad(): void {
    if (checkPermission(['contract'], 'u'))
      router.push(`/contracts/${contract.id}/seller-signature`);
  }

  return (
    <Card variant="list">
      <ListRow
        hasChevron
        icon="mci:draw"
        title={t('seller.sign')}
        subtitle={t('seller.hint')}
        onPress={openPad}
      />
    </Card>
  );
}
