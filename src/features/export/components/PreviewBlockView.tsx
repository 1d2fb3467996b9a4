import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { describeCitation } from '../../../model/finding';
import type { DocumentRow, PlanDocument } from '../../../planning/export/documentModel';
import type { PreviewBlock } from '../previewBlocks';

/** Consecutive blocks join into one sheet of paper. */
const PAGE_CLASSES = 'border-x border-track bg-card px-4';

function Cover({ document }: { document: PlanDocument }): ReactElement {
  return (
    <View className={`border-t pt-4 ${PAGE_CLASSES}`}>
      <View className="gap-0.5 rounded-notice bg-header p-4">
        <Text variant="caption" tone="on-header">
          {document.overline}
        </Text>
        <Text variant="section" tone="on-header" role="heading" aria-level={3}>
          {document.title}
        </Text>
        <Text variant="caption" tone="on-header">
          {document.subtitle}
        </Text>
      </View>
    </View>
  );
}

function Row({ row }: { row: DocumentRow }): ReactElement {
  const { label, title, details = [], status, isChecked, citations = [] } = row;
  return (
    <View className={PAGE_CLASSES}>
      <View className="flex-row gap-2 border-b border-edge py-2">
        {isChecked !== undefined && (
          <View accessible role="img" aria-label={isChecked ? 'Ticked' : 'Not ticked'}>
            <Icon name={isChecked ? 'checkbox-outline' : 'square-outline'} size={16} />
          </View>
        )}
        {label !== undefined && (
          <Text variant="badge" tone="navy" className="w-[27%] pt-px">
            {label}
          </Text>
        )}
        <View className="flex-1 gap-0.5">
          {status && <StatusBadge status={status} />}
          {title ? (
            <Text variant="badge" tone="title" className="pt-px">
              {title}
            </Text>
          ) : null}
          {details.length > 0 && (
            <Text variant="caption" tone="body">
              {details.join('\n')}
            </Text>
          )}
          {citations.map((citation) => (
            <Text key={citation.sourceUrl} variant="caption">
              {citation.sourceName}. {describeCitation(citation)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

export const PreviewBlockView = memo(function PreviewBlockView({
  block,
}: {
  block: PreviewBlock;
}): ReactElement {
  switch (block.kind) {
    case 'cover':
      return <Cover document={block.document} />;
    case 'row':
      return <Row row={block.row} />;
    case 'sectionTitle':
      return (
        <View className={`mt-3 gap-1 border-t pt-4 ${PAGE_CLASSES}`}>
          <Text variant="heading" tone="navy" role="heading" aria-level={3}>
            {block.text}
          </Text>
          <View className="h-0.5 bg-sky" />
        </View>
      );
    case 'heading':
      return (
        <View className={`pt-4 ${PAGE_CLASSES}`}>
          <Text variant="label" tone="primary" role="heading" aria-level={4}>
            {block.text}
          </Text>
        </View>
      );
    case 'pageEnd':
      return (
        <View className={`border-b py-3 ${PAGE_CLASSES}`}>
          {block.text ? <Text variant="caption">{block.text}</Text> : null}
        </View>
      );
  }
});
