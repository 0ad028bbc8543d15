import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  // The first row brings its own vertical padding.
  card: { paddingTop: theme.spacing.xs },
}));
