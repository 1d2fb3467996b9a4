import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import {
  DefaultTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { PALETTES, type Palette } from './tokens';

const PaletteContext = createContext<Palette>(PALETTES.light);

function createPaperTheme(scheme: 'light' | 'dark'): MD3Theme {
  const palette = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette['on-primary'],
      background: palette.page,
      surface: palette.card,
      onSurface: palette.title,
      surfaceVariant: palette.track,
      outlineVariant: palette.edge,
      error: palette.fail,
    },
  };
}

const PAPER_THEMES = { light: createPaperTheme('light'), dark: createPaperTheme('dark') };

/** Avoids `PaperProvider`, which adds a 1.3 MB icon font that the app does not use. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <PaperThemeProvider theme={PAPER_THEMES[scheme]}>{children}</PaperThemeProvider>
    </PaletteContext>
  );
}

/** For props that take a colour value. Use classes everywhere else. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
