import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    marginRight: -theme.spacing.md,
  },
  species: { flex: 1 },
  share: { width: 104 },
}));
