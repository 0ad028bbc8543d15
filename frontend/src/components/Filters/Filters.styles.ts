import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  section: { gap: theme.spacing.sm, paddingBottom: theme.spacing.xs },
  // The chips scroll under the screen's gutters.
  chipBar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.lg },
  chips: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
}));
