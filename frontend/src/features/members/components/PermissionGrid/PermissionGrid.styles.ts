import { defineStyles } from '../../../../theme';

const COLUMN_WIDTH = 52;

export const createStyles = defineStyles((theme) => ({
  card: { paddingRight: theme.spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { gap: theme.spacing.xs, paddingVertical: theme.spacing.sm },
  header: { paddingTop: theme.spacing.md, paddingBottom: theme.spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', width: 4 * COLUMN_WIDTH },
  column: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
