import { defineStyles } from '../../../../theme';

export const HANDLE_HEIGHT = 22;

export const createStyles = defineStyles((theme) => ({
  background: {
    ...theme.floatingShadow,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, justifyContent: 'center', padding: 0 },
  handleIndicator: {
    width: 40,
    height: 5,
    backgroundColor: theme.colors.border,
  },
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  actions: { gap: theme.spacing.sm },
  mainActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  mainAction: { flex: 1 },
  guidance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.infoFill,
  },
  guidanceText: { flex: 1 },
  badges: { flexDirection: 'row', gap: theme.spacing.sm },
  coveredBar: { flexGrow: 0, marginHorizontal: -theme.spacing.lg },
  coveredObjects: {
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  },
}));
