import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  item: { flexGrow: 1, flexShrink: 1 },
}));
