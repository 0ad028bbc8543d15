import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  section: { gap: theme.spacing.sm },
  tiles: {
    paddingBottom: theme.spacing.xs,
    flexDirection: 'row',
    gap: theme.spacing.xs,
  },
  tile: { flex: 1, gap: 2 },
  frame: {
    padding: 2,
    borderWidth: 2.5,
    borderColor: theme.colors.transparent,
    borderRadius: theme.radii.button,
  },
  selectedFrame: { borderColor: theme.colors.primary },
  picture: {
    height: 60,
    borderWidth: 1,
    borderColor: theme.colors.border,
    overflow: 'hidden',
    borderRadius: theme.radii.tile,
  },
}));
