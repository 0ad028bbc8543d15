import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.border,
  },
  fill: {
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.primary,
  },
}));
