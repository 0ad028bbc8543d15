import { applyOpacity, defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.xl,
    backgroundColor: applyOpacity(theme.colors.scrim, theme.opacity.scrim),
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: theme.spacing.sm,
    padding: 20,
    borderRadius: theme.radii.sheet,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  texts: { gap: theme.spacing.sm, paddingBottom: theme.spacing.md },
}));
