import type { WmsLayer } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  OverflowMenu,
  useAdministratorGuard,
  useConfirm,
  useWmsProbe,
  useWmsProblemText,
  type SheetAction,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useCommit } from '../../../store';
import { useTheme } from '../../../theme';
import { getHostName, moveInLayerStack } from '../../../wms';

interface LayerRowProps {
  layer: WmsLayer;
  /** All layers, the bottom one first. */
  stack: WmsLayer[];
  isVisible: boolean;
}

export function LayerRow({
  layer,
  stack,
  isVisible,
}: LayerRowProps): ReactElement {
  const { t } = useTranslation(['wms', 'common']);
  const format = useFormat();
  const { colors } = useTheme();
  const router = useRouter();
  const commit = useCommit();
  const confirm = useConfirm();
  const runAsAdministrator = useAdministratorGuard();
  const getProblemText = useWmsProblemText();
  const { problem } = useWmsProbe(layer, isVisible);
  const hasFailed = problem !== null && problem.kind !== 'offline';
  const { title } = layer;

  async function removeLayer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('list.removeTitle', { title }),
      message: t('list.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commit([{ ...layer, deleted: true }], {
      successMessage: t('list.removed', { title }),
      canUndo: true,
    });
  }

  function createMoveAction(offset: 1 | -1): SheetAction[] {
    if (!stack[stack.indexOf(layer) + offset]) return [];
    return [
      {
        label: t(offset === 1 ? 'list.moveUp' : 'list.moveDown'),
        icon: offset === 1 ? 'arrow-up' : 'arrow-down',
        onPress: () =>
          runAsAdministrator(() =>
            commit(moveInLayerStack(stack, layer, offset)),
          ),
      },
    ];
  }

  const details = [
    layer.attribution || getHostName(layer.url),
    isVisible ? format.percent(layer.opacity) : t('list.hidden'),
  ];
  const stateIcon = isVisible ? 'map-outline' : 'eye-off-outline';

  return (
    <ListRow
      icon={hasFailed ? 'alert-circle-outline' : stateIcon}
      iconTint={hasFailed ? colors.warning : undefined}
      title={title}
      subtitle={problem ? getProblemText(problem).summary : details.join(' · ')}
      onPress={() =>
        runAsAdministrator(() => router.push(`/settings/wms/${layer.id}`))
      }
      trailing={
        <OverflowMenu
          variant="plain"
          title={title}
          accessibilityLabel={t('list.actions', { title })}
          actions={[
            ...createMoveAction(1),
            ...createMoveAction(-1),
            {
              label: t('common:remove'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => runAsAdministrator(removeLayer),
            },
          ]}
        />
      }
    />
  );
}
