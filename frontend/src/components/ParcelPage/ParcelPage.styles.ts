import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  landUseRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
    rowGap: theme.spacing.xs,
  },
  // The texts take all spare width; the controls grow only once they have wrapped.
  landUseTexts: { flexGrow: 1000, flexShrink: 1, flexBasis: 132 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  legend: { width: 10, height: 10, borderRadius: theme.radii.pill },
  title: { flexShrink: 1 },
  amount: { flexGrow: 1 },
  amountError: { width: '100%' },
  landUseControls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -theme.spacing.md,
  },
  // Offsets the padding of a 48-point button, so that the header keeps a label's height.
  headerButton: { margin: -theme.spacing.md },
}));
