import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRevealFocusedInput } from './useRevealFocusedInput';

export interface BodyProps {
  /** A row of buttons that stays in view. */
  footer?: ReactNode;
  /** Off for content that brings its own list. */
  scroll?: boolean;
  children?: ReactNode;
}

interface Props extends BodyProps {
  /** Draws a line between the content and `footer`. */
  hasDivider?: boolean;
}

const column = 'w-full max-w-3xl self-center';

/** The content of a screen or sheet, above its fixed footer. */
export function Body({ footer, scroll = true, hasDivider, children }: Props) {
  const { scrollProps, contentRef } = useRevealFocusedInput();
  return (
    <>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
          <View ref={contentRef} className={`${column} gap-4 px-5 pb-5 pt-1`}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className={`${column} shrink grow`}>{children}</View>
      )}
      {footer && hasDivider ? <View className="h-px bg-grid" /> : null}
      {footer ? <View className={`${column} flex-row gap-2 px-5 pb-5 pt-3`}>{footer}</View> : null}
    </>
  );
}
