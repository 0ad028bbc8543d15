import {
  getContractTitle,
  listSignatureMethods,
  type Contract,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { PdfProgressSheet, Screen } from '../../../components';
import { useFormat } from '../../../locales';
import { ContractFooter } from '../components/ContractFooter';
import { ContractLoader } from '../components/ContractLoader';
import { ContractMenu } from '../components/ContractMenu';
import { ContractNotices } from '../components/ContractNotices';
import { ContractSections } from '../components/ContractSections';
import { ContractTimeline } from '../components/ContractTimeline';
import {
  SellerSignatureCard,
  SellerSignaturePrompt,
} from '../components/SellerSignatureCard';
import { SignatureCard } from '../components/SignatureCard';
import { useContractExport } from '../hooks/useContractExport';
import { useLifecycleActions } from '../hooks/useLifecycleActions';
import { useTierAccess } from '../hooks/useTierAccess';

function ContractPage({ contract }: { contract: Contract }): ReactElement {
  const format = useFormat();
  const actions = useLifecycleActions(contract);
  const contractExport = useContractExport(contract);
  const { subject, status, signature, sellerSignature } = contract;
  const canSellerSign =
    useTierAccess(contract.kind) &&
    status === 'draft' &&
    listSignatureMethods(contract).includes('device');

  return (
    <Screen
      title={getContractTitle(contract, format.language)}
      subtitle={
        contract.kind === 'usage'
          ? subject.name
          : `${subject.name} · ${format.hectares(subject.areaHa)}`
      }
      actions={<ContractMenu contract={contract} actions={actions} />}
      footer={
        <ContractFooter
          contract={contract}
          actions={actions}
          onExport={contractExport.exportPdf}
        />
      }
    >
      <ContractTimeline contract={contract} />
      <ContractNotices contract={contract} />
      {canSellerSign && !sellerSignature && (
        <SellerSignaturePrompt contract={contract} />
      )}
      {signature && (
        <SignatureCard
          contract={contract}
          signature={signature}
          contractExport={contractExport}
        />
      )}
      <ContractSections contract={contract} hasLinks />
      <SellerSignatureCard contract={contract} />
      <PdfProgressSheet pdfExport={contractExport.pdfExport} />
    </Screen>
  );
}

export function ContractScreen(): ReactElement {
  return (
    <ContractLoader>
      {(contract) => <ContractPage contract={contract} />}
    </ContractLoader>
  );
}
