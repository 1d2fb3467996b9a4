import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/ThemeProvider';
import { SIZES } from '../../theme/tokens';
import { Silhouette } from '../Silhouette';
import { Text } from '../Text';
import { AfterFirstFrame } from './AfterFirstFrame';

export interface HeaderFigure {
  label: string;
  value: string;
}

interface HeroHeaderProps {
  eyebrow: string;
  headline: string;
  detail?: string;
  figures?: HeaderFigure[];
  countryCode?: string;
  isUnderToolbar?: boolean;
}

/** The first item of a `HeroScreen`'s scrolling content. The page overlaps it with round corners. */
export function HeroHeader({
  eyebrow,
  headline,
  detail,
  figures,
  countryCode = '',
  isUnderToolbar,
}: HeroHeaderProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="bg-header">
      {/* Covers the gap that opens above the header when iOS bounces the list. */}
      <View className="absolute inset-x-0 bottom-full h-96 bg-header" />
      <View className={`gap-5 px-gutter ${isUnderToolbar ? '' : 'pt-7'}`}>
        <View className="absolute right-3 top-1 opacity-20">
          <AfterFirstFrame>
            <Silhouette countryCode={countryCode} size={figures ? 150 : 110} />
          </AfterFirstFrame>
        </View>
        <View className="gap-1">
          <Text variant="eyebrow" tone="on-header">
            {eyebrow}
          </Text>
          <Text variant="headline" tone="on-header" role="heading">
            {headline}
          </Text>
          {detail ? <Text tone="on-header">{detail}</Text> : null}
        </View>
        {figures && (
          <View className="flex-row flex-wrap gap-x-9 gap-y-2">
            {figures.map(({ label, value }) => (
              <View key={label} accessible>
                <Text variant="numeral" tone="on-header">
                  {value}
                </Text>
                <Text variant="caption" tone="on-header">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      <LinearGradient colors={[palette.header, palette.sky]} style={{ paddingTop: 28 }}>
        <View className="-mb-px h-[30px] rounded-t-sheet bg-page" />
      </LinearGradient>
    </View>
  );
}

function FocusedLightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  // On a tablet the status bar's text lies beside the header, over the page colour.
  const isHeaderFullWidth = useWindowDimensions().width <= SIZES.column;
  return isFocused && isHeaderFullWidth ? <StatusBar style="light" /> : null;
}

/** Keeps the header's colour behind the status bar while the content scrolls. */
export function HeroScreen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <FocusedLightStatusBar />
      <View className="bg-header" style={{ height: insets.top }} />
      {children}
    </View>
  );
}
