import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.md,
    rowGap: theme.spacing.xs,
  },
  column: { gap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  area: { width: 16, height: 12, borderRadius: 3 },
  line: { width: 16, height: 3, borderRadius: theme.radii.pill },
  point: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
}));
