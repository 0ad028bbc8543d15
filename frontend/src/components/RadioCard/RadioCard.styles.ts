import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  card: {
    flexGrow: 1,
    gap: theme.spacing.xs,
    padding: 13,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: {
    padding: 12,
    borderWidth: 2,
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.surfaceInset,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  title: { flex: 1 },
}));
