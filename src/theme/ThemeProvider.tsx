import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES, type Theme } from './themes';

const ThemeContext = createContext(THEMES.light);
const RootThemeContext = createContext<Theme | null>(null);

type Props = {
  appearance: 'system' | keyof typeof THEMES;
  children: ReactNode;
};

/** Providers nest: the value card and the camera view fix the theme of their own content. */
export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = appearance === 'system' ? systemTheme : THEMES[appearance];
  const rootTheme = use(RootThemeContext) ?? theme;
  return (
    <RootThemeContext value={rootTheme}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </RootThemeContext>
  );
}

/** Restores the outermost provider's theme, for a sheet that opens from inside the value card. */
export function RootTheme({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={use(RootThemeContext) ?? THEMES.light}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
