import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.onBrand,
  },
}));
