import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  divider: { height: 1, backgroundColor: theme.colors.border },
}));
