import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.sm,
  },
}));
