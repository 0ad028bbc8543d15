import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRunAction } from '../../../../components';
import {
  openWorkspace,
  useAppDispatch,
  useWorkspace,
  type WorkspaceIds,
} from '../../../../store';
import { useStyles } from '../../../../theme';
import { CompanySheet } from '../WorkspaceSheets/CompanySheet';
import { OperationSheet } from '../WorkspaceSheets/OperationSheet';
import { RegionSheet } from '../WorkspaceSheets/RegionSheet';
import { createStyles } from './WorkspaceCard.styles';
import { WorkspaceRow } from './WorkspaceRow';

export function WorkspaceCard({
  onSwitched,
}: {
  onSwitched: () => void;
}): ReactElement | null {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { company, operation, region } = useWorkspace();
  const [openSheet, setOpenSheet] = useState<
    'company' | 'operation' | 'region' | null
  >(null);
  if (!company || !operation || !region) return null;

  async function switchWorkspace(ids: Partial<WorkspaceIds>): Promise<void> {
    setOpenSheet(null);
    const isSwitched = await runAction(() => dispatch(openWorkspace(ids)));
    // After a company or an operation, the user may still want to choose among its regions.
    if (isSwitched && ids.regionId) onSwitched();
  }

  const sheetProps = {
    onClose: () => setOpenSheet(null),
    onSelect: switchWorkspace,
  };

  return (
    <View style={styles.card}>
      {[company, operation, region].map((item) => (
        <WorkspaceRow
          key={item.id}
          item={item}
          onSwitchPress={() => setOpenSheet(item.entity)}
        />
      ))}
      {openSheet === 'company' && (
        <CompanySheet company={company} {...sheetProps} />
      )}
      {openSheet === 'operation' && (
        <OperationSheet
          company={company}
          operation={operation}
          {...sheetProps}
        />
      )}
      {openSheet === 'region' && (
        <RegionSheet operation={operation} region={region} {...sheetProps} />
      )}
    </View>
  );
}
