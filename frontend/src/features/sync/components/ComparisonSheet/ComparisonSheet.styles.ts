import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  field: { gap: 6 },
  versions: { flexDirection: 'row', gap: theme.spacing.sm },
  version: {
    flex: 1,
    padding: theme.spacing.md,
    borderRadius: theme.radii.button,
    backgroundColor: theme.colors.surfaceInset,
  },
  ownVersion: { backgroundColor: theme.colors.infoFill },
}));
