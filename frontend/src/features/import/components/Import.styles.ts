import { defineStyles } from '../../../theme';

export const MAP_HEIGHT = 340;

export const createStyles = defineStyles((theme) => ({
  intro: {
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  formats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: theme.spacing.sm,
  },
  steps: { flexDirection: 'row', gap: theme.spacing.xs },
  step: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: theme.colors.border,
  },
  reachedStep: { backgroundColor: theme.colors.primary },
  options: { gap: theme.spacing.sm },
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  mappingRow: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
  },
  mappingSource: { flex: 1 },
  mappingTarget: {
    flex: 1.15,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.input,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  assignedTarget: {
    borderColor: theme.colors.primaryFill,
    backgroundColor: theme.colors.primaryFill,
  },
  mappingLabel: { flex: 1 },
}));
