import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const variants = {
  title: 'font-strong text-title',
  heading: 'font-strong text-heading',
  body: 'font-regular text-body',
  strong: 'font-strong text-body',
  small: 'font-regular text-small',
  smallStrong: 'font-strong text-small',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
};

const tones = {
  ink: 'text-ink',
  muted: 'text-muted',
  white: 'text-white',
  brand: 'text-brand-deep',
  conflict: 'text-conflict',
  warning: 'text-warning',
  done: 'text-done',
  info: 'text-info',
};
export type TextTone = keyof typeof tones;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'ink', className = '', ...props }: TextProps) {
  return (
    <NativeText
      // A title is already large, and shares its row with controls.
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
      className={`${variants[variant]} ${tones[tone]} ${className}`}
      {...props}
    />
  );
}
