import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../theme/tokens';

/** Lets a keyboard scroll content that has no control to focus. */
const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export interface PageBodyProps extends PropsWithChildren {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The padding of scrolling content. `clearance` leaves room for a floating control. */
export function useContentPadding(clearance: number = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SIZES.gutter,
    paddingTop: 4,
    paddingBottom: bottom + SIZES.gutter + clearance,
  };
}

/** The scrolling content and pinned footer that screens and sheets share. */
export function PageBody({
  children,
  footer,
  isScrollable = true,
  scrollRef,
  clearance,
}: PageBodyProps & { clearance?: number }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const padding = useContentPadding(clearance);
  return (
    <>
      {isScrollable ? (
        <ScrollView ref={scrollRef} tabIndex={SCROLL_TAB_INDEX} keyboardShouldPersistTaps="handled">
          <View className="gap-3" style={padding}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <View
          className="gap-2 border-t border-edge bg-card px-gutter pt-3"
          style={{ paddingBottom: Math.max(bottom, 12) }}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}
