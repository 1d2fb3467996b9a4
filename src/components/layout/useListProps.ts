import type { FlatListProps } from 'react-native';
import { useContentPadding } from './PageBody';

type ListProps = Pick<
  FlatListProps<unknown>,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'maxToRenderPerBatch' | 'windowSize'
>;

interface ListOptions {
  /** Room below the last row for a floating control. */
  clearance?: number;
  /** For a list that starts with a hero header. Its rows then set their own side margins. */
  isFullWidth?: boolean;
}

/** The props that every vertical virtualized list shares. */
export function useListProps({ clearance, isFullWidth }: ListOptions = {}): ListProps {
  const padding = useContentPadding(clearance);
  return {
    contentContainerStyle: isFullWidth ? { paddingBottom: padding.paddingBottom } : padding,
    // A list takes the first tap to hide the keyboard, even from a sheet that one of its rows opened.
    keyboardShouldPersistTaps: 'handled',
    // Small batches keep the JavaScript thread free for taps while the list fills.
    maxToRenderPerBatch: 4,
    windowSize: 5,
  };
}
