import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  landUseRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.spacing.sm,
  },
  landUseTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 132 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  legend: { width: 10, height: 10, borderRadius: theme.radii.pill },
  title: { flexShrink: 1 },
  landUseControls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -theme.spacing.md,
  },
  // Offsets the padding of a 48-point button, so that the header keeps a label's height.
  headerButton: { margin: -theme.spacing.md },
}));
