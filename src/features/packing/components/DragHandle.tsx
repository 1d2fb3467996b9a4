import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/Icon';

/** A drag that starts after a quick tap has already ended would leave the list unable to scroll. */
const DRAG_DELAY_MS = 120;

/** Hidden from screen readers and keyboards, which reorder from the item's sheet. */
export function DragHandle(): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      onLongPress={startDrag}
      delayLongPress={DRAG_DELAY_MS}
      className="h-target w-target items-center justify-center"
    >
      <Icon name="reorder-two" size={22} />
    </Pressable>
  );
}
