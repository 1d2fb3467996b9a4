import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/Icon';

/** Starts on first contact, because a browser cancels the pointer during a long press. */
export function DragHandle(): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      className="h-target w-target items-center justify-center web:cursor-grab web:touch-none"
    >
      <Icon name="reorder-two" size={22} />
    </View>
  );
}
