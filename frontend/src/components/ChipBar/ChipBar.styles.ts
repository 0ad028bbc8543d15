import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.lg },
  chips: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
}));
