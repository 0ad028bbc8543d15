import { defineStyles } from '../../theme';

export const SHEET_HANDLE_HEIGHT = 24;

export const createStyles = defineStyles((theme) => ({
  background: {
    ...theme.floatingShadow,
    backgroundColor: theme.colors.surface,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    pointerEvents: 'none',
  },
  handleArea: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.border,
  },
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    marginRight: -theme.spacing.sm,
  },
  titles: { flex: 1 },
  footer: { gap: theme.spacing.sm, paddingTop: theme.spacing.xs },
}));
