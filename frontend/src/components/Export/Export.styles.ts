import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  formats: { gap: theme.spacing.sm },
}));
