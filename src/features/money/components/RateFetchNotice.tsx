import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { ActiveRate } from '../../../planning/money/rates';
import { RemoteError } from '../../../services/remote';
import { useAppStore } from '../../../store/hooks';
import type { RateFetch } from '../useRateFetch';

function describeFallback(rate: ActiveRate | undefined): string {
  if (!rate) return 'Enter your own rate below.';
  return rate.source === 'manual'
    ? 'Your own rate is used instead.'
    : 'The last one fetched is used instead.';
}

interface RateFetchNoticeProps {
  rateFetch: RateFetch;
  rate: ActiveRate | undefined;
}

export function RateFetchNotice({
  rateFetch: { status, error, retry },
  rate,
}: RateFetchNoticeProps): ReactElement | null {
  const { updateSettings } = useAppStore();
  switch (status) {
    case 'idle':
      return null;
    case 'fetching':
      return (
        <Text variant="caption" role="status">
          Fetching the latest rate…
        </Text>
      );
    case 'unavailable':
      return (
        <Notice
          status="info"
          title="This version of Runup cannot fetch rates"
          reason={describeFallback(rate)}
        />
      );
    case 'disabled':
      return (
        <Notice
          status="info"
          title="Fetching rates is off"
          reason="When it is on, Runup sends its server the two currency codes and nothing about you or your trip."
          action={{
            label: 'Turn on fetched rates',
            onPress: () => updateSettings({ fetchRates: true }),
          }}
        />
      );
    case 'failed':
      return error instanceof RemoteError && error.code === 'noData' ? (
        <Notice
          status="info"
          title="No reference rate for these currencies"
          reason={describeFallback(rate)}
        />
      ) : (
        <Notice
          status="warn"
          title="Could not fetch a reference rate"
          reason={describeFallback(rate)}
          action={{ label: 'Try again', onPress: retry }}
        />
      );
  }
}
