import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  field: { gap: theme.spacing.xs },
  moreButton: { alignSelf: 'flex-start', paddingHorizontal: theme.spacing.xs },
}));
