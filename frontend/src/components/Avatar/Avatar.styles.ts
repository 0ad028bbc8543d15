import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.surfaceInset,
  },
}));
