import type { WorkspaceIds } from '../../../../store';

export interface WorkspaceSheetProps {
  onClose: () => void;
  onSelect: (ids: Partial<WorkspaceIds>) => unknown;
}
