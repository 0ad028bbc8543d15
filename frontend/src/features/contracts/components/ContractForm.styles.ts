import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  card: { gap: theme.spacing.md },
  removeButton: { paddingHorizontal: theme.spacing.xs },
}));
