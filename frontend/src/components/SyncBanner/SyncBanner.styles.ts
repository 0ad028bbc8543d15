import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  // The prefix is truncated before the status is.
  prefix: { flexShrink: 100 },
  status: { flexShrink: 1 },
}));
