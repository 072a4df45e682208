import { FlashList } from '@shopify/flash-list';
import type { RankedOverview } from '@streetball/core/contract/ranked';
import { FORMATS, type Format } from '@streetball/core/rules/rating';
import { router, useLocalSearchParams } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Column, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { MatchRow } from '../matches/match-row';
import { OfferCard } from '../offers/offer-card';
import { ActionBanners } from './action-banners';
import { RankedEmptyState } from './ranked-empty-state';
import { buildRankedItems, RANKED_SECTIONS, type RankedItem } from './ranked-items';
import { RatingTrendCard } from './rating-trend-card';

function renderItem({ item }: { item: RankedItem }): ReactElement {
  switch (item.kind) {
    case 'heading':
      return (
        <Text variant="label" role="heading" style={{ paddingTop: 12, paddingBottom: 8 }}>
          {item.title}
        </Text>
      );
    case 'offer':
      return (
        <Column style={{ paddingBottom: 10 }}>
          <OfferCard offer={item.offer} />
        </Column>
      );
    case 'match':
      return (
        <>
          <MatchRow match={item.match} />
          <Divider />
        </>
      );
  }
}

function FormatFilter({
  value,
  onChange,
}: {
  value: Format | null;
  onChange: (format: Format | null) => void;
}): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Format">
      {[null, ...FORMATS].map((format) => (
        <Chip
          key={format ?? 'all'}
          label={format ?? 'All'}
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </Row>
  );
}

export function RankedList({
  overview,
  onRefresh,
}: {
  overview: RankedOverview;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  // The section is a route parameter, so that other screens can link to it.
  const params = useLocalSearchParams<{ section?: string }>();
  const section = RANKED_SECTIONS.find(({ value }) => value === params.section)?.value ?? 'nearby';
  const [format, setFormat] = useState<Format | null>(null);
  const hasHistory = overview.matches.some((match) => match.status === 'confirmed');
  const openHistory = (): void => router.push(`/matches/history?kind=player&id=${overview.rating.id}`);

  const header = (
    <Column gap={10} style={{ paddingTop: 4, paddingBottom: 6 }}>
      {overview.isUnderSixteen ? (
        <Notice
          icon={InfoIcon}
          title={ERROR_TEXTS.ranked_age_required}
          message="Look around now, and play from your 16th birthday."
        />
      ) : (
        <RatingTrendCard overview={overview.rating} />
      )}
      <ActionBanners overview={overview} />
      <Column gap={6}>
        <SegmentedControl
          options={[...RANKED_SECTIONS]}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
        {section === 'nearby' && overview.center && <FormatFilter value={format} onChange={setFormat} />}
      </Column>
    </Column>
  );
  return (
    <FlashList
      data={buildRankedItems(overview, section, format)}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <RankedEmptyState overview={overview} section={section} format={section === 'nearby' ? format : null} />
      }
      ListFooterComponent={
        section === 'matches' && hasHistory ? (
          <Button label="Full match history" variant="link" onPress={openHistory} />
        ) : null
      }
    />
  );
}
