import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: 6,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
    ...theme.floatingShadow,
  },
}));
