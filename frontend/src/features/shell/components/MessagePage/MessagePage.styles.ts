import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
  },
  actions: { gap: theme.spacing.sm, padding: theme.spacing.lg },
}));
