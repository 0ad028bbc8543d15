import { defineStyles } from '../../theme';

// The keys are the calendar library's element names.
export const createStyles = defineStyles(
  ({ colors, radii, sizes, typography }) => {
    const label = { ...typography.body, color: colors.text };
    const heading = { ...typography.subheading, color: colors.text };
    const cell = { borderRadius: radii.input };
    const selectedCell = { ...cell, backgroundColor: colors.primary };
    const selectedLabel = { ...typography.bodyStrong, color: colors.onPrimary };
    const arrow = {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    } as const;

    return {
      button_prev: arrow,
      button_next: arrow,
      month_selector_label: heading,
      year_selector_label: heading,
      weekday_label: { ...typography.label, color: colors.textMuted },
      day: cell,
      day_label: label,
      month_label: label,
      year_label: label,
      today: { borderWidth: 1, borderColor: colors.primary },
      selected: selectedCell,
      selected_label: selectedLabel,
      selected_month: selectedCell,
      selected_month_label: selectedLabel,
      selected_year: selectedCell,
      selected_year_label: selectedLabel,
    };
  },
);
