import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
}));
