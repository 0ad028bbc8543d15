import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  column: {
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: theme.spacing.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: theme.spacing.sm },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: theme.spacing.md },
  fixedBody: { flex: 1 },
  footer: {
    paddingTop: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  footerContent: { gap: theme.spacing.sm },
}));
