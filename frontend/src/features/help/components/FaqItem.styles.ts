import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  header: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  question: { flex: 1 },
  answer: { gap: theme.spacing.sm, paddingBottom: theme.spacing.lg },
}));
