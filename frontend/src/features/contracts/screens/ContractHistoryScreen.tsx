import {
  getContractTitle,
  listContractChanges,
  type Contract,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldChanges,
  RevisionCard,
  RevisionHistory,
  useAuthorName,
  type IconName,
} from '../../../components';
import { useFormat } from '../../../locales';
import { ContractLoader } from '../components/ContractLoader';
import { useVersionAction } from '../hooks/useVersionAction';
import {
  createHistoryEntries,
  type ContractEvent,
  type HistoryEntry,
} from '../lib/historyEntries';

const EVENT_ICONS: Record<ContractEvent, IconName> = {
  created: 'add',
  edited: 'create-outline',
  sellerSigned: 'mci:draw',
  frozen: 'document-text-outline',
  sent: 'mail-outline',
  signed: 'ribbon-outline',
  void: 'ban-outline',
  deleted: 'trash-outline',
  restored: 'arrow-undo-outline',
};

function ContractHistory({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const { language } = useFormat();
  const getAuthorName = useAuthorName(contract.companyId);
  const getVersionAction = useVersionAction(contract);

  function renderEntry(entry: HistoryEntry): ReactElement {
    const { version, base, event, isCurrent, isLosing } = entry;
    const action = getVersionAction(entry);
    return (
      <RevisionCard
        key={version.rev}
        icon={EVENT_ICONS[event]}
        title={t(`history.event.${event}`, {
          author: getAuthorName(version.updatedBy),
          signer: version.signature?.signerName,
        })}
        updatedAt={version.updatedAt}
        isCurrent={isCurrent}
        isLosing={isLosing}
      >
        {base && (
          <FieldChanges
            changes={listContractChanges(base, version, language)}
          />
        )}
        {action && <Button variant="outline" {...action} />}
      </RevisionCard>
    );
  }

  return (
    <RevisionHistory
      document={contract}
      subtitle={`${getContractTitle(contract, language)} · ${contract.parties.buyer.name}`}
    >
      {(revisions) => createHistoryEntries(revisions).map(renderEntry)}
    </RevisionHistory>
  );
}

export function ContractHistoryScreen(): ReactElement {
  return (
    <ContractLoader>
      {(contract) => <ContractHistory contract={contract} />}
    </ContractLoader>
  );
}
