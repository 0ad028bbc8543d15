import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  header: { flexDirection: 'row', gap: theme.spacing.sm },
  label: { flex: 1 },
  slider: { height: theme.sizes.touchTarget },
}));
