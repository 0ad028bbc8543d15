import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.button,
  },
  activeRow: { backgroundColor: theme.colors.brandInset },
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors.brandInset,
  },
  activeTile: { backgroundColor: theme.colors.onBrand },
  label: { flex: 1 },
}));
