import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  card: {
    padding: theme.spacing.xs,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.brandBorder,
    backgroundColor: theme.colors.brandInset,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: {
    flex: 1,
    minHeight: theme.sizes.control,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingVertical: theme.spacing.xs,
  },
  form: {
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderRadius: 18,
    backgroundColor: theme.colors.surface,
  },
}));
