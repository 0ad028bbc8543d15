import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  header: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xl,
  },
  texts: { gap: theme.spacing.xs, paddingHorizontal: theme.spacing.xs },
}));
