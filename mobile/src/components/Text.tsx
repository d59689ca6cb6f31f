import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE } from './fontScale';
import { type Tone, useToneColor } from './tones';

const weightClasses = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const variantClasses = {
  // Without tracking, Orbitron's 1 and 7 touch and read as one glyph.
  hero: { font: 'font-display', size: 'text-[40px] leading-[48px] tracking-[2px]' },
  numeral: { font: 'font-display', size: 'text-[28px] leading-[34px] tracking-[2px]' },
  screenTitle: {
    font: 'font-display',
    size: 'text-[20px] uppercase leading-[26px] tracking-[0.8px]',
  },
  navigationTitle: {
    font: 'font-display',
    size: 'text-[15px] uppercase leading-[20px] tracking-[0.8px]',
  },
  title: { font: 'font-bold', size: 'text-[21px] leading-[27px] tracking-[-0.3px]' },
  heading: { font: 'font-semibold', size: 'text-[17px] leading-[23px]' },
  input: { font: 'font-regular', size: 'text-[16px] leading-[21px]' },
  body: { font: 'font-regular', size: 'text-[15px] leading-[21px]' },
  bodyStrong: { font: 'font-semibold', size: 'text-[15px] leading-[21px]' },
  label: { font: 'font-semibold', size: 'text-[13px] leading-[18px]' },
  caption: { font: 'font-regular', size: 'text-[13px] leading-[18px]' },
  footnote: { font: 'font-regular', size: 'text-[12px] leading-[16px]' },
  micro: { font: 'font-regular', size: 'text-[11px] leading-[14px]' },
  overline: { font: 'font-semibold', size: 'text-[11px] uppercase leading-[16px] tracking-[1px]' },
};

const tabularStyle: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantClasses;
  tone?: Tone;
  /** Overrides the variant's weight. */
  weight?: keyof typeof weightClasses;
  /** Gives all digits the same width, for table columns and countdowns. */
  tabular?: boolean;
  /** Limits growth to MAX_DENSE_FONT_SCALE, for text in a table cell, a tile or a bar. */
  dense?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'overline' ? 'muted' : 'default',
  weight,
  tabular = false,
  dense = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useToneColor(tone);
  const { font, size } = variantClasses[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={dense ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE}
      className={clsx(weight ? weightClasses[weight] : font, size, className)}
      style={[{ color }, tabular && tabularStyle, style]}
      {...textProps}
    />
  );
}
