import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  controls: {
    flex: 1,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    pointerEvents: 'box-none',
  },
  belowBar: {
    flex: 1,
    flexDirection: 'row',
    gap: theme.spacing.md,
    pointerEvents: 'box-none',
  },
  notice: { flex: 1, pointerEvents: 'none' },
  buttons: { gap: theme.spacing.sm, pointerEvents: 'box-none' },
  abovePanel: { alignSelf: 'flex-end', pointerEvents: 'box-none' },
}));
