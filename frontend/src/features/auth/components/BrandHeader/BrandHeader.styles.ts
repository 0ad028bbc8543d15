import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  header: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xl,
  },
  logo: {
    width: 60,
    height: 60,
    marginBottom: theme.spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: theme.colors.onBrand,
  },
  tagline: { fontSize: 16, lineHeight: 24 },
}));
