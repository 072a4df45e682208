import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Divider } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { renderNearbyItem, type NearbyItem } from './nearby-items';

interface NearbyListProps {
  header: ReactElement;
  items: NearbyItem[];
  onRefresh: () => Promise<unknown>;
}

export function NearbyList({ header, items, onRefresh }: NearbyListProps): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={renderNearbyItem}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: SCREEN_MARGIN, paddingTop: 8 }}
    />
  );
}
