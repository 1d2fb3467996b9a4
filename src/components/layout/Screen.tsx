import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../theme/tokens';
import { AddButton } from '../AddButton';
import type { Action } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { PageBody, type PageBodyProps } from './PageBody';

interface ScreenProps extends PageBodyProps {
  title: string;
  /** Shown small above the title: usually the trip's name. */
  overline?: string;
  headerAction?: ReactNode;
  /** Shows the round floating add button. */
  addAction?: Action;
}

/** The frame of every pushed screen. */
export function Screen({
  title,
  overline,
  headerAction,
  addAction,
  ...bodyProps
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <View className="flex-row items-center gap-1 py-2.5 pl-1.5 pr-2">
          <IconButton icon="chevron-back" label="Back" color="title" onPress={navigation.goBack} />
          <View className="flex-1">
            {overline ? (
              <Text variant="caption" numberOfLines={1}>
                {overline}
              </Text>
            ) : null}
            <Text variant="section" role="heading">
              {title}
            </Text>
          </View>
          {headerAction}
        </View>

        <PageBody {...bodyProps} clearance={addAction && SIZES.tabClearance} />
      </KeyboardAvoidingView>
      {addAction && (
        <View className="absolute right-gutter" style={{ bottom: insets.bottom + SIZES.gutter }}>
          <AddButton {...addAction} />
        </View>
      )}
    </View>
  );
}
