import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  option: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    paddingRight: theme.spacing.xs,
  },
  texts: { flex: 1 },
}));
