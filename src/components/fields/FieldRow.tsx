import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side where they fit, and stacked on a narrow screen or with large text. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (field) =>
          field && (
            <View className="shrink grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
              {field}
            </View>
          ),
      )}
    </View>
  );
}
