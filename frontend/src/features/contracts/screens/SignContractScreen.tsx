import type { Contract } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../../locales';
import { ContractLoader } from '../components/ContractLoader';
import { SigningFlow } from '../components/SigningFlow';

/** Pins the revision, so that the signer signs what they read even if a sync changes the draft. */
function SigningSession({ current }: { current: Contract }): ReactElement {
  const [contract] = useState(current);
  const [i18n] = useState(() => createI18n(contract.language));

  return (
    <I18nextProvider i18n={i18n}>
      <SigningFlow contract={contract} />
    </I18nextProvider>
  );
}

export function SignContractScreen(): ReactElement {
  return (
    <ContractLoader action="u">
      {(contract) => <SigningSession current={contract} />}
    </ContractLoader>
  );
}
