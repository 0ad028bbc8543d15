import type { ContractParty } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SuggestionChips } from '../../../components';
import type { TermsControl } from '../lib/contractForm';

const MAX_SUGGESTION_COUNT = 4;

interface KnownPartyChipsProps {
  control: TermsControl;
  parties: ContractParty[];
  onSelect: (party: ContractParty) => void;
}

/** Offers the parties of earlier contracts that match the typed name. */
export function KnownPartyChips({
  control,
  parties,
  onSelect,
}: KnownPartyChipsProps): ReactElement {
  const { t } = useTranslation('contracts');
  const buyer = useWatch({ control, name: 'parties.buyer' }) as ContractParty;
  const typedName = buyer.name.trim().toLowerCase();
  const hasDetails = Boolean(buyer.address || buyer.email);
  const matchingNames = parties
    .map(({ name }) => name)
    .filter((name) => !hasDetails && name.toLowerCase().includes(typedName));

  return (
    <SuggestionChips
      accessibilityLabel={t('form.knownParties')}
      icon="time-outline"
      suggestions={matchingNames.slice(0, MAX_SUGGESTION_COUNT)}
      onSelect={(selectedName) => {
        const party = parties.find(({ name }) => name === selectedName);
        if (party) onSelect(party);
      }}
    />
  );
}
