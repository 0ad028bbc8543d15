import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.lg,
    padding: theme.spacing.xl,
  },
  texts: { gap: theme.spacing.xs, maxWidth: 320 },
  action: { paddingHorizontal: theme.spacing.xl },
}));
