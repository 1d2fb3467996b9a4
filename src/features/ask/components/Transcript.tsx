import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import type { Exchange } from '../../../planning/ask/exchanges';
import type { TripScreenProps } from '../../../routes';
import { ExchangeView } from './ExchangeView';

const PAGE_SIZE = 4;

interface TranscriptProps extends TripScreenProps {
  exchanges: readonly Exchange[];
  pendingQuestionId: string | undefined;
  scrollRef: RefObject<ScrollView | null>;
}

/** Changes when the answer arrives. */
function getExchangeKey({ question, answer }: Exchange): string {
  return (answer ?? question).id;
}

/** Mounts the latest page only, so that a full chat opens as fast as a short one. */
export function Transcript({
  trip,
  exchanges,
  pendingQuestionId,
  scrollRef,
}: TranscriptProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const scrolledKey = useRef<string>(undefined);
  const latestExchange = exchanges.at(-1);

  // Scrolls to the question and not to the end, because an answer can be taller than the screen.
  function scrollToLatest(exchange: Exchange, { nativeEvent }: LayoutChangeEvent): void {
    if (exchange !== latestExchange || scrolledKey.current === getExchangeKey(exchange)) return;
    scrolledKey.current = getExchangeKey(exchange);
    const { y } = nativeEvent.layout;
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y, animated: false }));
  }

  return (
    <>
      {exchanges.length > visibleCount && (
        <Button
          variant="text"
          label="Show earlier questions"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {exchanges.slice(-visibleCount).map((exchange) => (
        <View
          key={getExchangeKey(exchange)}
          onLayout={(event) => scrollToLatest(exchange, event)}
          className="gap-3 pt-2"
        >
          <ExchangeView
            {...exchange}
            trip={trip}
            isLatest={exchange === latestExchange}
            isPending={exchange.question.id === pendingQuestionId}
          />
        </View>
      ))}
    </>
  );
}
