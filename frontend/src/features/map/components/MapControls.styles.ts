import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  overlay: {
    position: 'absolute',
    gap: theme.spacing.md,
    paddingTop: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingBottom: theme.spacing.md,
    pointerEvents: 'box-none',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    pointerEvents: 'box-none',
  },
  messages: { flex: 1, gap: theme.spacing.sm, pointerEvents: 'box-none' },
  prompt: {
    // Mirrors the button column, which centres the prompt on the screen.
    paddingLeft: theme.sizes.mapControl + theme.spacing.sm,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  buttons: {
    width: theme.sizes.mapControl,
    alignItems: 'flex-end',
    gap: theme.spacing.sm,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, marginTop: -theme.spacing.sm, pointerEvents: 'none' },
}));
