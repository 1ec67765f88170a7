import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { colors, fonts, memberColor } from '@/components/common/theme';

export const LINE_HEIGHT = 16;
/** Left clear above and below a block. */
const BLOCK_MARGIN = 1;

/** A block's height is its length in time, so its text cannot grow far. */
export const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

/** For a Text without `className`: skips NativeWind's wrapper component. */
export const plainText = { ...oneLine, cssInterop: false } as const;

export const linesIn = (height: number) => Math.max(1, Math.floor((height - 6) / LINE_HEIGHT));

export const blockFrame = (top: number, height: number) => ({
  top: top + BLOCK_MARGIN,
  height: height - 2 * BLOCK_MARGIN,
});

const memberStyles = new Map<number, ViewStyle>();

/** Registered styles are compiled once, whereas inline colours are parsed for each block. */
export function getMemberStyle(colorIndex: number) {
  let style = memberStyles.get(colorIndex);
  if (!style) {
    const { strong, tint } = memberColor(colorIndex);
    style = StyleSheet.create({ block: { backgroundColor: tint, borderLeftColor: strong } }).block;
    memberStyles.set(colorIndex, style);
  }
  return style;
}

const text = { fontSize: 12, lineHeight: LINE_HEIGHT };

// Plain styles: a board draws hundreds of these, and each class list is resolved per element.
export const blockStyles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginHorizontal: 3,
    paddingLeft: 7,
    paddingRight: 5,
    paddingVertical: 4,
    borderRadius: 8,
    // Only a phone's font scale can overflow a block, and rounded clips slow a browser's painting.
    overflow: Platform.OS === 'web' ? 'visible' : 'hidden',
  },
  accent: { borderLeftWidth: 3 },
  short: { paddingVertical: 0, justifyContent: 'center', borderRadius: 6 },
  name: { ...text, fontFamily: fonts.semibold, color: colors.ink },
  detail: { ...text, fontFamily: fonts.regular, color: colors.muted },
  marks: { position: 'absolute', right: 5, flexDirection: 'row', gap: 2 },
  shade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  shadeLabel: { paddingHorizontal: 10, paddingTop: 4 },
  gap: { borderWidth: 1, borderStyle: 'dashed', borderColor: `${colors.muted}66`, paddingLeft: 9 },
});
