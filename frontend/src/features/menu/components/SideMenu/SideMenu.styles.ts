import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.brand,
  },
  content: { flexGrow: 1, gap: theme.spacing.md, padding: theme.spacing.md },
  links: { flexGrow: 1, gap: 2 },
}));
