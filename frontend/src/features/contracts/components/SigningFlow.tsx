import { describeContract, type Contract } from '@standbook/domain';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  SwitchField,
  TextField,
  useAndroidBack,
  useConfirm,
  useRunAction,
} from '../../../components';
import { useServices } from '../../../platform';
import { useContractFiles } from '../hooks/useContractFiles';
import { useReturnToContract } from '../hooks/useReturnToContract';
import { toDrawnSignature, useSignatureForm } from '../hooks/useSignatureForm';
import { ContractSections } from './ContractSections';
import { SellerSignatureCard } from './SellerSignatureCard';
import { SignaturePad } from './SignaturePad';

/** Keeps a swipe or the back button from showing the signer the screens below. */
function useHandBackGuard(isActive: boolean): void {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isActive, ({ data }) => {
    void confirm({
      title: t('sign.leaveTitle'),
      message: t('sign.leaveMessage'),
      confirmLabel: t('sign.leave'),
      cancelLabel: t('sign.stay'),
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

export function SigningFlow({
  contract,
}: {
  contract: Contract;
}): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const { haptics, viewCapture } = useServices();
  const runAction = useRunAction();
  const returnToContract = useReturnToContract(contract.id);
  const { createPdf, saveSignature } = useContractFiles(contract);
  const form = useSignatureForm({ signerName: '', isConfirmed: false });
  const inkRef = useRef<View>(null);
  const [step, setStep] = useState<'read' | 'sign' | 'done'>('read');
  const { title, subtitle } = describeContract(contract);
  const { seller, buyer } = contract.parties;
  useHandBackGuard(step !== 'done');
  useAndroidBack(() => setStep('read'), step === 'sign');

  function submitSignature(): Promise<unknown> {
    return form.handleSubmit((values) =>
      runAction(async () => {
        if (!inkRef.current)
          throw new Error('The signature pad is not mounted.');
        const imageBytes = await viewCapture.capturePng(inkRef.current);
        const signature = toDrawnSignature(values);
        const { signerName, signedAt } = signature;
        await saveSignature(
          { method: 'device', signerName, signedAt },
          await createPdf(signature),
          imageBytes,
        );
        haptics.playFeedback('success');
        setStep('done');
      }),
    )();
  }

  if (step === 'read') {
    return (
      <Screen
        key={step}
        leading="close"
        title={title}
        subtitle={subtitle}
        footer={
          <Button label={t('sign.continue')} onPress={() => setStep('sign')} />
        }
      >
        <Notice tone="info" icon="reader" message={t('sign.readMessage')} />
        <ContractSections contract={contract} hasLinks={false} />
        <SellerSignatureCard contract={contract} />
      </Screen>
    );
  }
  if (step === 'sign') {
    return (
      <Screen
        key={step}
        title={t('sign.title')}
        subtitle={`${title} · ${contract.subject.name}`}
        onLeadingPress={() => setStep('read')}
        footer={
          <Button
            icon="mci:draw"
            label={t('sign.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitSignature}
          />
        }
      >
        <TextField
          control={form.control}
          name="signerName"
          label={t('sign.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <SignaturePad form={form} inkRef={inkRef} />
        <SwitchField
          control={form.control}
          name="isConfirmed"
          label={t('sign.confirm')}
          hint={t('sign.confirmHint', { name: buyer.name })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      key={step}
      leading="close"
      title={title}
      subtitle={subtitle}
      footer={<Button label={t('common:done')} onPress={returnToContract} />}
    >
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('sign.doneTitle')}
        message={[
          buyer.email && t('sign.copyMessage', { email: buyer.email }),
          t('sign.handBack', { name: seller.name }),
        ]
          .filter(Boolean)
          .join(' ')}
      />
    </Screen>
  );
}
