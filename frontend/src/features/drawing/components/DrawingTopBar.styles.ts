import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
    ...theme.floatingShadow,
  },
  titles: { flex: 1, paddingLeft: theme.spacing.xs },
}));
