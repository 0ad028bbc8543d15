import {
  isContractLocked,
  isSentOrSigned,
  listSignatureMethods,
  type Contract,
} from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  IconButton,
  OverflowMenu,
  type SheetAction,
} from '../../../components';
import type { LifecycleActions } from '../hooks/useLifecycleActions';
import { useTierAccess } from '../hooks/useTierAccess';

/** Below this width, a second header button would break the title mid-word. */
const MIN_EDIT_BUTTON_WIDTH = 375;

interface ContractMenuProps {
  contract: Contract;
  actions: LifecycleActions;
}

export function ContractMenu({
  contract,
  actions,
}: ContractMenuProps): ReactElement {
  const { t } = useTranslation(['contracts', 'common', 'history']);
  const router = useRouter();
  const isEditable =
    useTierAccess(contract.kind) && !isContractLocked(contract);
  const { width, fontScale } = useWindowDimensions();
  const hasEditButton =
    isEditable && width / fontScale >= MIN_EDIT_BUTTON_WIDTH;
  const menuActions: (SheetAction | false)[] = [
    isEditable &&
      !hasEditButton && {
        label: t('common:edit'),
        icon: 'create-outline',
        onPress: actions.edit,
      },
    {
      label: t(`action.openOwner.${contract.kind}`),
      icon: 'map-outline',
      onPress: () => router.navigate(`/objects/${contract.ownerObjectId}`),
    },
    isEditable &&
      listSignatureMethods(contract).includes('paper') && {
        label: t('action.paper'),
        icon: 'scan-outline',
        onPress: () => router.push(`/contracts/${contract.id}/paper`),
      },
    {
      label: t('history:title'),
      icon: 'time-outline',
      onPress: () => router.push(`/contracts/${contract.id}/history`),
    },
    isSentOrSigned(contract) && {
      label: t('action.void'),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: actions.voidContract,
    },
    contract.status === 'draft' && {
      label: t('action.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: actions.deleteDraft,
    },
  ];

  return (
    <>
      {hasEditButton && (
        <IconButton
          icon="create-outline"
          label={t('common:edit')}
          onPress={actions.edit}
        />
      )}
      <OverflowMenu
        actions={menuActions.filter((action) => action !== false)}
      />
    </>
  );
}
