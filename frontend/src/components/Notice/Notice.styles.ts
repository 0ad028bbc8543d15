import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: theme.radii.button,
  },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingTop: theme.spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
