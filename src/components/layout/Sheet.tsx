import type { Context, ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, View, VirtualizedList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS, SIZES } from '../../theme/tokens';
import { FeedbackHost } from '../feedback/FeedbackHost';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { PageBody, type PageBodyProps } from './PageBody';
import { SlideIn } from './SlideIn';

const TOP_MARGIN = 24;

/** React Native's Modal resets it, so that a list inside is not nested. The web's does not. */
const ParentListContext = VirtualizedList.contextType as Context<unknown>;

interface SheetProps extends PageBodyProps {
  title: string;
  onClose: () => void;
  onShow?: () => void;
}

/**
 * Open while mounted. A sheet that is not scrollable takes the full height. iOS cannot present or
 * dismiss two sheets at once, so never mount or unmount two in one event.
 */
export function Sheet({
  title,
  onClose,
  onShow,
  isScrollable = true,
  ...bodyProps
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} onShow={onShow}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim/50"
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: 'flex-end',
          paddingTop: insets.top + TOP_MARGIN,
        }}
      >
        <SlideIn
          style={{
            width: '100%',
            maxWidth: SIZES.column,
            flexShrink: 1,
            flexGrow: isScrollable ? 0 : 1,
          }}
        >
          <View
            onAccessibilityEscape={onClose}
            className="shrink grow rounded-t-sheet bg-page"
            style={SHADOWS.sheet}
          >
            <View className="mt-2.5 h-[5px] w-[42px] self-center rounded-full bg-track" />
            <View className="flex-row items-center py-1.5 pl-gutter pr-2">
              <Text variant="section" role="heading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ParentListContext value={null}>
              <PageBody {...bodyProps} isScrollable={isScrollable} />
            </ParentListContext>
          </View>
        </SlideIn>
      </KeyboardAvoidingView>
      <FeedbackHost />
    </Overlay>
  );
}
