import { defineStyles } from '../../theme';

/** Google's terms require its logo, in the bottom left corner, to stay visible. */
const LOGO_CLEARANCE = 34;
const BUTTON_CLEARANCE = 88;

export const createStyles = defineStyles((theme) => ({
  corner: {
    position: 'absolute',
    left: theme.spacing.md,
    right: BUTTON_CLEARANCE,
    marginBottom: LOGO_CLEARANCE,
    alignItems: 'flex-start',
    gap: theme.spacing.sm,
    pointerEvents: 'box-none',
  },
  legend: {
    ...theme.floatingShadow,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.surface,
    pointerEvents: 'none',
  },
  chip: {
    ...theme.floatingShadow,
    minHeight: 38,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.surface,
  },
  chipLabel: { flexShrink: 1 },
}));
