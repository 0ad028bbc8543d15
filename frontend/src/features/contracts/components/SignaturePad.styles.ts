import { SIGNATURE_VIEW_BOX } from '@standbook/domain';
import { applyOpacity, defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: theme.radii.input,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
  },
  invalidFrame: { borderColor: theme.colors.danger },
  paper: {
    aspectRatio: SIGNATURE_VIEW_BOX.width / SIGNATURE_VIEW_BOX.height,
    backgroundColor: theme.colors.paper,
  },
  baseline: {
    position: 'absolute',
    left: theme.spacing.xl,
    right: theme.spacing.xl,
    bottom: theme.spacing.md,
    paddingTop: theme.spacing.xs,
    borderTopWidth: 1,
    borderTopColor: applyOpacity(theme.colors.ink, 0.3),
    pointerEvents: 'none',
  },
  clearButton: { paddingHorizontal: theme.spacing.xs },
}));
