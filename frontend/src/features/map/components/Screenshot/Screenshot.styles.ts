import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.tile,
  },
  card: { backgroundColor: theme.colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  titles: { flex: 1 },
  picture: { overflow: 'hidden' },
  legend: { padding: theme.spacing.md },
}));
