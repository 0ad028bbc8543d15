import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  header: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xl,
  },
  logo: { width: 72, height: 72, marginBottom: theme.spacing.sm },
  compactHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  compactLogo: { width: 44, height: 44 },
  tagline: { fontSize: 16, lineHeight: 24 },
}));
