import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.xs,
  },
  label: { flexShrink: 1 },
}));
