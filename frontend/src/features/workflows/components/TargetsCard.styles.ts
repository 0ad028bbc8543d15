import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  object: { flex: 1 },
  hiddenCount: { paddingVertical: theme.spacing.md },
}));
