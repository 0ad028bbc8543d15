import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  attribution: {
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 2,
    borderRadius: theme.spacing.sm,
    backgroundColor: theme.colors.surface,
    pointerEvents: 'none',
  },
  section: { gap: theme.spacing.xs },
}));
