import { defineStyles } from '../../../theme';

export const TOP_BAR_HEIGHT = 60;

export const createStyles = defineStyles((theme) => ({
  bar: {
    ...theme.floatingShadow,
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  titles: {
    flex: 1,
    paddingVertical: theme.spacing.xs,
    paddingLeft: theme.spacing.xs,
  },
}));
