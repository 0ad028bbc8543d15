import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1 },
  bar: {
    height: 6,
    marginBottom: theme.spacing.sm,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.border,
  },
  reachedBar: { backgroundColor: theme.colors.primary },
  voidBar: { backgroundColor: theme.colors.danger },
}));
