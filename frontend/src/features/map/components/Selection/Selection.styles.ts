import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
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
