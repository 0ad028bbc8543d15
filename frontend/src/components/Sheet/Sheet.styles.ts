import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  background: {
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radii.sheet,
  },
  handle: { width: 40, height: 5, backgroundColor: theme.colors.border },
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    marginRight: -theme.spacing.sm,
  },
  titles: { flex: 1 },
  footer: { gap: theme.spacing.sm, paddingTop: theme.spacing.xs },
}));
