import { defineStyles } from '../../../theme';

/** The top bar and its margin. */
export const TOP_BAR_SPACE = 68;

export const createStyles = defineStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.map.background },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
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
  abovePanel: {
    alignItems: 'center',
    // Leaves the map's logo and scale bar visible.
    marginBottom: theme.spacing.xxl,
    pointerEvents: 'box-none',
  },
}));
