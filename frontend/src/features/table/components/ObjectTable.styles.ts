import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  table: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: theme.spacing.sm,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  totals: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  row: { paddingHorizontal: theme.spacing.lg },
  restrictedRow: { backgroundColor: theme.colors.warningRow },
}));
