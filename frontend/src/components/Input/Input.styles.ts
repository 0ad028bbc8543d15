import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  frame: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: 14,
    borderRadius: theme.radii.input,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.surface,
  },
  focused: {
    borderWidth: 2,
    paddingHorizontal: 13,
    borderColor: theme.colors.primary,
  },
  invalid: {
    borderWidth: 2,
    paddingHorizontal: 13,
    borderColor: theme.colors.danger,
  },
  readOnly: {
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceInset,
  },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    padding: 0,
    fontFamily: theme.fonts.medium,
    fontSize: 16,
    color: theme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: theme.spacing.md,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -theme.spacing.md },
  pickerText: { flex: 1, fontSize: 16, paddingVertical: theme.spacing.xs },
}));
