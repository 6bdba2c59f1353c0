import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES, type Theme } from './themes';

const ThemeContext = createContext(THEMES.light);

type Props = {
  appearance: 'system' | keyof typeof THEMES;
  children: ReactNode;
};

/** Providers nest: the value card and the camera view fix the theme of their own content. */
export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = appearance === 'system' ? systemTheme : THEMES[appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
