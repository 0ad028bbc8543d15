import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
  },
  group: { flexDirection: 'row', gap: theme.spacing.sm },
}));
