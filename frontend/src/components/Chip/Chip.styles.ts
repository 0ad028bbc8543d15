import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  chip: {
    minHeight: 40,
    minWidth: theme.sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.input,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: {
    backgroundColor: theme.colors.primary,
    borderColor: theme.colors.primary,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
