import { nameSchema, type DrawnSignature } from '@standbook/domain';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../../components';
import {
  isSignatureEmpty,
  toSignaturePath,
  type Stroke,
} from '../lib/signaturePath';

interface SignatureValues {
  signerName: string;
  isConfirmed: boolean;
  strokes: readonly Stroke[];
}

export type SignatureForm = UseFormReturn<
  SignatureValues,
  unknown,
  SignatureValues
>;

export function toDrawnSignature({
  signerName,
  strokes,
}: SignatureValues): DrawnSignature {
  return {
    signerName,
    signedAt: new Date().toISOString(),
    path: toSignaturePath(strokes),
  };
}

export function useSignatureForm(
  defaults: Omit<SignatureValues, 'strokes'>,
): SignatureForm {
  const { t } = useTranslation('contracts');
  const schema = z.object({
    signerName: nameSchema,
    isConfirmed: z
      .boolean()
      .refine((isConfirmed) => isConfirmed, t('sign.unconfirmed')),
    strokes: z
      .array(z.array(z.tuple([z.number(), z.number()]).readonly()).readonly())
      .readonly()
      .refine((strokes) => !isSignatureEmpty(strokes), t('sign.emptyPad')),
  });
  return useZodForm<SignatureValues, SignatureValues>(schema, {
    ...defaults,
    strokes: [],
  });
}
