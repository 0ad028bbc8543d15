import { companySchema } from '@standbook/domain';
import type { z } from 'zod';

export const companyFormSchema = companySchema.pick({
  address: true,
  paymentTerms: true,
  bankDetails: true,
  taxNumber: true,
  vatRatePercent: true,
  conditions: true,
});

export type CompanyFormInput = z.input<typeof companyFormSchema>;
export type CompanyFormValues = z.output<typeof companyFormSchema>;

export function isFormField(path: string): path is keyof CompanyFormValues {
  return path in companyFormSchema.shape;
}
