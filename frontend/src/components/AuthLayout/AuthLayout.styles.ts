import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.brand },
  contours: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.lg,
  },
  // Only a tablet reaches the limit, so on a phone the back button is at the top.
  header: { flexGrow: 1, maxHeight: 640, justifyContent: 'center' },
  card: {
    gap: theme.spacing.md,
    padding: 20,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
  },
}));
