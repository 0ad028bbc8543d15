import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  preview: {
    aspectRatio: 8 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.map.background,
  },
  previewImage: { width: '100%', height: '100%' },
  // Legends are dark text on transparency, so they need paper in both schemes.
  legend: {
    padding: theme.spacing.sm,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors.paper,
  },
  list: {
    flex: 1,
    marginBottom: theme.spacing.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  row: { paddingHorizontal: theme.spacing.lg },
  options: { gap: theme.spacing.sm },
}));
