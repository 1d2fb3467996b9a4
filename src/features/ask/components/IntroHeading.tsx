import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '../../../components/IconDisc';
import { SECTION_ICONS } from '../../../components/sectionIcons';
import { Text } from '../../../components/Text';

interface IntroHeadingProps {
  title: string;
  description: string;
}

export function IntroHeading({ title, description }: IntroHeadingProps): ReactElement {
  return (
    <View className="items-center gap-2 py-2">
      <IconDisc icon={SECTION_ICONS.Ask} size={64} />
      <Text variant="section" tone="navy" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text className="text-center">{description}</Text>
    </View>
  );
}
