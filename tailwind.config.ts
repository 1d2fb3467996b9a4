import path from 'node:path';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import {
  FONT_FAMILIES,
  FONT_SIZES,
  PALETTES,
  RADII,
  SIZES,
  type Palette,
} from './src/theme/tokens';

function mapTokens<Value, Result>(
  tokens: Record<string, Value>,
  convert: (value: Value, name: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]),
  );
}

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--${name}`,
      [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(' '),
    ]),
  );
}

function toPixels(value: number): string {
  return `${value}px`;
}

const config: Config = {
  // Only the UI layers: Tailwind would read regular expressions elsewhere as class names.
  content: ['src/App.tsx', 'src/{navigation,features,flows,components}/**/!(*.test).{ts,tsx}'].map(
    (pattern) => path.join(__dirname, pattern),
  ),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  // No `dark:` variants are used. The default, 'media', makes NativeWind throw in web development.
  darkMode: 'class',
  corePlugins: {
    // Each weight is its own font family, because Android does not select custom fonts by weight.
    fontWeight: false,
    // These declare about 50 CSS variables on every element, which slows style calculation.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives empty inputs this colour, and its default fails AA contrast.
      gray: { 400: 'rgb(var(--muted))' },
      ...mapTokens(PALETTES.light, (_hex, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: mapTokens(FONT_SIZES, ({ size, lineHeight }): [string, string] => [
      toPixels(size),
      toPixels(lineHeight),
    ]),
    extend: { borderRadius: mapTokens(RADII, toPixels), spacing: mapTokens(SIZES, toPixels) },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(PALETTES.dark) },
      }),
    ),
  ],
};

export default config;
