import type { Demo } from '../demo';

export async function seedCompanyDetails({ company }: Demo): Promise<void> {
  const documents = await company.pullDocuments('company');
  await company.push(
    documents.map((document) => ({
      ...document,
      address: 'Am Forsthaus 3\n97999 Eichgrund',
      paymentTerms:
        'Payable within 21 days of the invoice date, without deduction.',
      bankDetails: 'Eichgrund Forestry\nIBAN DE00 1234 5678 0000 0000 00',
      taxNumber: '257/123/45678',
      vatRatePercent: 19,
      conditions:
        'Timber remains the seller’s property until paid in full. Machines stay on the marked skid trails.',
    })),
  );
}
