import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.sm,
  },
}));
