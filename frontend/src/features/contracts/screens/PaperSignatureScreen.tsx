import {
  dateSchema,
  getContractTitle,
  nameSchema,
  type Contract,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Card,
  DateField,
  PdfProgressSheet,
  Screen,
  Text,
  TextField,
  useRunAction,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { getToday, useFormat } from '../../../locales';
import { ContractLoader } from '../components/ContractLoader';
import { ScanField, type Scan } from '../components/ScanField';
import { useContractExport } from '../hooks/useContractExport';
import { useContractFiles } from '../hooks/useContractFiles';
import { useReturnToContract } from '../hooks/useReturnToContract';

function PaperSignatureForm({
  contract,
}: {
  contract: Contract;
}): ReactElement {
  const { t } = useTranslation('contracts');
  const { language } = useFormat();
  const runAction = useRunAction();
  const returnToContract = useReturnToContract(contract.id);
  const { pdfExport, exportForPaper } = useContractExport(contract);
  const { createPdf, readFile, saveSignature } = useContractFiles(contract);
  const today = getToday();
  const schema = z.object({
    signerName: nameSchema,
    date: dateSchema.refine((date) => date <= today, t('paper.futureDate')),
    scan: z
      .custom<Scan | null>()
      .refine((scan) => scan !== null, t('paper.scanMissing')),
  });
  const { control, handleSubmit, formState } = useZodForm(schema, {
    signerName: contract.parties.buyer.name,
    date: today,
    scan: null,
  });
  const { field, fieldState } = useController({ control, name: 'scan' });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  const submit = handleSubmit(async ({ signerName, date, scan }) => {
    const isSaved = await runAction(async () => {
      const { pdfAttachment: id } = contract;
      const pdf = id ? { id, bytes: await readFile(id) } : await createPdf();
      // Paper has no time of day. Noon UTC keeps the date in nearly every time zone.
      await saveSignature(
        { method: 'paper', signerName, signedAt: `${date}T12:00:00.000Z` },
        pdf,
        scan.bytes,
      );
    }, t('paper.saved'));
    if (!isSaved) return;
    allowLeaving();
    returnToContract();
  });

  return (
    <Screen
      leading="close"
      title={t('paper.title')}
      subtitle={`${getContractTitle(contract, language)} · ${contract.subject.name}`}
      footer={
        <Button
          icon="checkmark"
          label={t('paper.submit')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Card label={t('paper.printLabel')}>
        <Text color="textMuted">{t('paper.printMessage')}</Text>
        <Button
          variant="outline"
          icon="print-outline"
          label={t('paper.print')}
          onPress={exportForPaper}
        />
      </Card>
      <TextField
        control={control}
        name="signerName"
        label={t('signature.signer')}
        autoCapitalize="words"
      />
      <DateField control={control} name="date" label={t('paper.date')} />
      <ScanField
        scan={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <PdfProgressSheet pdfExport={pdfExport} />
    </Screen>
  );
}

export function PaperSignatureScreen(): ReactElement {
  return (
    <ContractLoader action="u">
      {(contract) => <PaperSignatureForm contract={contract} />}
    </ContractLoader>
  );
}
