import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// Class names are written in full, because Tailwind finds them by scanning the source.
const TONE_CLASSES = {
  title: 'text-title',
  body: 'text-body',
  muted: 'text-muted',
  navy: 'text-navy',
  primary: 'text-primary',
  pass: 'text-pass',
  warn: 'text-warn',
  fail: 'text-fail',
  info: 'text-info',
  'on-navy': 'text-on-navy',
  'on-header': 'text-on-header',
  'on-primary': 'text-on-primary',
  'on-danger': 'text-on-danger',
};
export type TextTone = keyof typeof TONE_CLASSES;

const VARIANTS = {
  eyebrow: { classes: 'font-semibold text-eyebrow uppercase tracking-[0.6px]', tone: 'muted' },
  badge: { classes: 'font-semibold text-eyebrow', tone: 'body' },
  caption: { classes: 'font-regular text-caption', tone: 'muted' },
  body: { classes: 'font-regular text-base', tone: 'body' },
  label: { classes: 'font-semibold text-base', tone: 'title' },
  row: { classes: 'font-medium text-row', tone: 'title' },
  heading: { classes: 'font-semibold text-heading', tone: 'title' },
  section: { classes: 'font-semibold text-section', tone: 'title' },
  numeral: { classes: 'font-bold text-numeral', tone: 'navy' },
  headline: { classes: 'font-semibold text-headline', tone: 'title' },
  code: { classes: 'font-bold text-code', tone: 'navy' },
} satisfies Record<string, { classes: string; tone: TextTone }>;
type TextVariant = keyof typeof VARIANTS;

const DISPLAY_VARIANTS: TextVariant[] = ['numeral', 'headline', 'code'];
const MAX_DISPLAY_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  tone = VARIANTS[variant].tone,
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANTS[variant].classes} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_SCALE : undefined}
      {...props}
    />
  );
}
