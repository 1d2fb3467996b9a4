import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CARD_CLASSES } from '../../../components/Card';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { capitalizeFirst, joinPhrases } from '../../../model/text';
import type { Trip } from '../../../model/trip';
import { isChosen } from '../../../planning/compare/choice';
import type { ComparedOption } from '../../../planning/compare/comparison';
import { SIZES } from '../../../theme/tokens';
import { TABLE_ROWS, type TableRow } from '../tableRows';
import { useChooseOption } from '../useChooseOption';

const MIN_COLUMN_WIDTH = 104;
/** Part of a column stays in view when the table scrolls, which shows that there is more. */
const VISIBLE_COLUMN_COUNT = 2.5;
const BORDER_WIDTH = 1;

function useColumnWidth(columnCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const tableWidth = Math.min(width, SIZES.column) - 2 * (SIZES.gutter + BORDER_WIDTH);
  const minWidth = MIN_COLUMN_WIDTH * fontScale;
  const fittedWidth = tableWidth / columnCount;
  return fittedWidth >= minWidth
    ? fittedWidth
    : Math.max(minWidth, tableWidth / VISIBLE_COLUMN_COUNT);
}

function ValueCell({ row, compared }: { row: TableRow; compared: ComparedOption }): ReactElement {
  const value = row.getValue(compared) ?? '–';
  const details = row.listDetails?.(compared) ?? [];
  const mark =
    row.criterion && compared.wins.includes(row.criterion) ? capitalizeFirst(row.criterion) : '';
  const label = [`${row.label} of ${compared.option.label}: ${value}`, ...details, mark];
  return (
    <View
      accessible
      role="group"
      aria-label={joinPhrases(label)}
      className="gap-1 pb-3 pl-3 pr-1 pt-2"
    >
      <Text variant="heading" tone="navy">
        {value}
      </Text>
      {details.length > 0 && <Text variant="caption">{details.join('\n')}</Text>}
      {mark ? <StatusBadge status="neutral" label={mark} /> : null}
    </View>
  );
}

interface ComparisonTableProps {
  trip: Trip;
  options: readonly ComparedOption[];
}

/** Row labels sit above their values and stay in place, so the columns get the whole width. */
export function ComparisonTable({ trip, options }: ComparisonTableProps): ReactElement {
  const columnWidth = useColumnWidth(options.length);
  const chooseOption = useChooseOption(trip);
  const [scrollX] = useState(() => new Animated.Value(0));

  function renderCells(renderCell: (compared: ComparedOption) => ReactNode): ReactElement {
    return (
      <View className="flex-row">
        {options.map((compared, index) => (
          <View
            key={compared.option.id}
            className={index > 0 ? 'border-l border-edge' : ''}
            style={{ width: columnWidth }}
          >
            {renderCell(compared)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View className={`overflow-hidden ${CARD_CLASSES}`}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <View className="overflow-hidden">
          {renderCells(({ option, bestFitReason }) => (
            <View
              className={`grow justify-end gap-0.5 py-3 pl-3 pr-1 ${bestFitReason ? 'bg-navy' : ''}`}
            >
              {bestFitReason && (
                <Text variant="eyebrow" tone="on-navy">
                  Best fit
                </Text>
              )}
              <Text variant="label" tone={bestFitReason ? 'on-navy' : 'title'} numberOfLines={3}>
                {option.label}
              </Text>
            </View>
          ))}
          {TABLE_ROWS.map((row) => (
            <View key={row.label}>
              <View aria-hidden className="bg-info-fill px-3 py-1">
                <Animated.View style={{ transform: [{ translateX: scrollX }] }}>
                  <Text variant="eyebrow" tone="info">
                    {row.label}
                  </Text>
                </Animated.View>
              </View>
              {renderCells((compared) => (
                <ValueCell row={row} compared={compared} />
              ))}
            </View>
          ))}
          {renderCells(({ option, isRanked, bestFitReason }) => (
            <View className="grow justify-center px-1 pb-3">
              {isChosen(trip, option) ? (
                <Text variant="label" tone="primary" className="text-center">
                  Your flights
                </Text>
              ) : (
                <Button
                  label="Choose"
                  accessibilityLabel={`Choose ${option.label}`}
                  variant={bestFitReason ? 'primary' : 'tonal'}
                  isDisabled={!isRanked}
                  onPress={() => chooseOption(option)}
                />
              )}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}
