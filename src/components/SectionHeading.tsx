import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  hint?: string;
}

export function SectionHeading({ title, hint }: SectionHeadingProps): ReactElement {
  return (
    <View className="mt-3 gap-0.5">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
