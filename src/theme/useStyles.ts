import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Theme } from './theme';
import { useTheme } from './ThemeContext';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const getStyles = weakMapMemoize(<Styles>(createStyles: StyleFactory<Styles>, theme: Theme) => createStyles(theme));

/** Calls `createStyles` once per theme for all components that use it, so declare it at module level. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return getStyles(createStyles, useTheme());
}
