import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  section: { gap: theme.spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  wideTile: { flexBasis: '45%' },
  lock: {
    position: 'absolute',
    top: theme.spacing.sm,
    right: theme.spacing.sm,
  },
}));
