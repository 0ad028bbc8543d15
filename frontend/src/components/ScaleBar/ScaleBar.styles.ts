import { applyOpacity, defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  plate: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 5,
    borderRadius: theme.spacing.sm,
    backgroundColor: applyOpacity(theme.colors.surface, 0.8),
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    marginTop: -2,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: theme.colors.text,
  },
}));
