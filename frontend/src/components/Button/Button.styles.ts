import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  button: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.button,
  },
  filled: { backgroundColor: theme.colors.primary },
  dangerFilled: { backgroundColor: theme.colors.danger },
  outline: {
    backgroundColor: theme.colors.surface,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
  },
  danger: {
    backgroundColor: theme.colors.surface,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
  },
  text: { minHeight: theme.sizes.touchTarget },
  label: { flexShrink: 1 },
}));
