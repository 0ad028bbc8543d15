import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  searchField: { flex: 1 },
}));
