import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { openLink } from '../../components/openLink';
import { SectionHeading } from '../../components/SectionHeading';
import { formatDate, formatShortMonth } from '../../model/dateFormat';
import { listCredits, type CreditRecord } from '../../reference/credits/credits';
import { DATA_VERSION, type DataSource } from '../../reference/dataset';

function formatDataDate(dataDate: string): string {
  const [year = '', month, day] = dataDate.split('-');
  if (day) return formatDate(dataDate);
  return month ? `${formatShortMonth(dataDate)} ${year}` : year;
}

function SourceRow({
  source: { name, url, licence, credit, dataDate },
}: {
  source: DataSource;
}): ReactElement {
  const summary = dataDate ? `${licence} · copy of ${formatDataDate(dataDate)}` : licence;
  return (
    <ListRow
      title={name}
      detail={credit ? `${summary}\n${credit}` : summary}
      actionIcon="open-outline"
      onPress={url ? () => openLink(url) : undefined}
    />
  );
}

function renderCredit({ item }: { item: CreditRecord }): ReactElement {
  return (
    <View className="mt-3 gap-3">
      <SectionHeading title={item.title} />
      <RowCard>
        {item.sources.map((source) => (
          <SourceRow key={source.name} source={source} />
        ))}
      </RowCard>
    </View>
  );
}

export function SourcesScreen(): ReactElement {
  const listProps = useListProps();
  return (
    <Screen title="Sources" overline={`Data version ${DATA_VERSION}`} isScrollable={false}>
      <FlatList
        {...listProps}
        data={listCredits()}
        keyExtractor={({ title }) => title}
        renderItem={renderCredit}
        initialNumToRender={3}
        ListHeaderComponent={
          <Notice
            status="info"
            title="Adapted from stored copies"
            reason="Each date is that of the copy we read, and rules may have changed since. The wording is ours, and none of these publishers endorses Runup."
          />
        }
      />
    </Screen>
  );
}
