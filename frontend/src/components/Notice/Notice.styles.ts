import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: theme.radii.button,
  },
  // Its fill is as light as the page.
  neutral: { borderWidth: 1, borderColor: theme.colors.border },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingTop: theme.spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
