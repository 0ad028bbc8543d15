import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  section: { gap: theme.spacing.sm, paddingBottom: theme.spacing.xs },
}));
