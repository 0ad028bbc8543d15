import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  card: {
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  list: { gap: 0, paddingVertical: theme.spacing.xs },
  brand: {
    backgroundColor: theme.colors.brand,
    borderColor: theme.colors.brand,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  listHeader: { paddingTop: theme.spacing.md },
  label: { flex: 1 },
}));
