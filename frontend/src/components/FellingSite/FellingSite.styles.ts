import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  summary: { gap: theme.spacing.md, paddingVertical: theme.spacing.md },
}));
