import type { EvidenceItem } from '@streetball/core/contract/moderation-views';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { joinDetails } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const KIND_LABELS: Record<EvidenceItem['kind'], string | null> = {
  name: 'Name',
  notes: 'Access notes',
  score: 'submitted',
  message: 'reported message',
  earlier_message: null,
};

function EvidenceText({ item }: { item: EvidenceItem }): ReactNode {
  return (
    <Column gap={2}>
      <Text variant="captionStrong" color={item.kind === 'message' ? 'danger' : 'textMuted'}>
        {joinDetails(item.authorName, KIND_LABELS[item.kind])}
      </Text>
      <Text selectable>{item.text}</Text>
    </Column>
  );
}

export function EvidenceSection({ evidence }: { evidence: EvidenceItem[] }): ReactNode {
  if (evidence.length === 0) return null;
  return (
    <Section title="Evidence" detail="Copied when reported">
      <Card gap={12}>
        {evidence.map((item, index) =>
          item.kind === 'message' ? (
            <Card
              key={index}
              tone="danger"
              style={{ margin: -8, marginTop: index === 0 ? -8 : -2, padding: 8, borderRadius: 12 }}
            >
              <EvidenceText item={item} />
            </Card>
          ) : (
            <EvidenceText key={index} item={item} />
          ),
        )}
      </Card>
    </Section>
  );
}
