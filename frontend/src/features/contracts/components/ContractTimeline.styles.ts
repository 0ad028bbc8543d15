import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: theme.spacing.md,
  },
  step: { flexGrow: 1, minWidth: '22%' },
  bar: {
    height: 6,
    marginBottom: theme.spacing.sm,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.border,
  },
  reachedBar: { backgroundColor: theme.colors.primary },
  voidBar: { backgroundColor: theme.colors.danger },
}));
