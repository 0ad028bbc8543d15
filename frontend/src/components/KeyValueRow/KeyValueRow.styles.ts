import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.md,
    paddingVertical: 2,
  },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    flexShrink: 1,
  },
  legend: { width: 10, height: 10, borderRadius: theme.radii.pill },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
}));
