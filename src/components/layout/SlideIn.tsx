import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';

const DURATION_MS = 220;
const RISE_DISTANCE = 48;

/** Rises into place once, or appears in place when the system asks for reduced motion. */
export function SlideIn({
  children,
  style,
}: PropsWithChildren<{ style: ViewStyle }>): ReactElement {
  const [translateY] = useState(() => new Animated.Value(RISE_DISTANCE));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
