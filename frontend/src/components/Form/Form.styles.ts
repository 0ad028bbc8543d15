import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  label: { fontSize: 14 },
  error: { flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
}));
