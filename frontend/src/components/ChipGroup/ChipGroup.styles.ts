import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
}));
