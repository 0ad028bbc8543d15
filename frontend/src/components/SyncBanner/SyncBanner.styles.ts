import { defineStyles } from '../../theme';

export const ICON_SIZE = 15;

export const createStyles = defineStyles((theme) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  // The prefix is truncated before the status is.
  prefix: { flexShrink: 100 },
  status: { flexShrink: 1 },
  lastSync: { paddingLeft: ICON_SIZE + theme.spacing.xs },
}));
