import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

type StyleFactory<Styles> = (theme: Theme) => Styles;

/** Returns a factory that builds its style sheet once per theme, however many components use it. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: StyleFactory<
    Styles & StyleSheet.NamedStyles<Record<string, unknown>>
  >,
): StyleFactory<Styles> {
  const stylesByTheme = new Map<Theme, Styles>();

  return (theme) => {
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return createStyles(useTheme());
}
