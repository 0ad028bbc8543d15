import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  // The margin keeps the label line as low as that of any other field.
  link: {
    minHeight: theme.sizes.touchTarget,
    marginVertical: -14,
    justifyContent: 'center',
    paddingLeft: theme.spacing.lg,
  },
  label: { fontSize: 14 },
}));
