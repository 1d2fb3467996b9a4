import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const SINGLE_COLUMN_FONT_SCALE = 1.4;

/** Two equal columns, or one when the system text size is large. */
export function Grid({ children }: PropsWithChildren): ReactElement {
  const isSingleColumn = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (cell) =>
          cell && <View className={`p-1.5 ${isSingleColumn ? 'w-full' : 'w-1/2'}`}>{cell}</View>,
      )}
    </View>
  );
}
