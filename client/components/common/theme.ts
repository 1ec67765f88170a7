import palette from '@/palette.json';

/** The colours behind the Tailwind classes, for SVG, icons and inline styles. */
export const colors = palette.colors;
export type ColorName = keyof typeof colors;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' } as const;

export interface MemberColor {
  strong: string;
  tint: string;
}

const neutral: MemberColor = { strong: colors.muted, tint: colors['muted-tint'] };

export const memberColor = (colorIndex = -1): MemberColor =>
  palette.members[colorIndex % palette.members.length] ?? neutral;

/** Each tone is a text colour with a ground that it can be read on. */
export const toneGrounds = {
  muted: 'bg-muted-tint',
  info: 'bg-info-tint',
  done: 'bg-done-tint',
  warning: 'bg-warning-tint',
  conflict: 'bg-conflict-tint',
} as const;
export type Tone = keyof typeof toneGrounds;
