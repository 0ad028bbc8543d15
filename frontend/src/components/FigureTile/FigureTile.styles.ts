import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 10,
    borderRadius: theme.radii.button,
  },
  inset: { backgroundColor: theme.colors.surfaceInset },
  card: {
    backgroundColor: theme.colors.surface,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  value: { fontVariant: ['tabular-nums'] },
}));
