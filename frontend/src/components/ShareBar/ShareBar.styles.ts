import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  bar: { flexDirection: 'row', gap: 3, marginVertical: theme.spacing.xs },
  segment: { height: 10, minWidth: 4, borderRadius: theme.radii.pill },
}));
