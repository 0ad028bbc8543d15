import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.scrim,
  },
  image: { width: '100%', height: '100%' },
}));
