import type { CourtActivity } from '@streetball/core/contract/court-activity';
import { router } from 'expo-router';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import type { ReactNode } from 'react';
import { List } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { buildScheduledItems, ScheduledRow } from '../court-activity/scheduled-items';

export function MyScheduleSection({ schedule }: { schedule: Pick<CourtActivity, 'runs' | 'tournaments'> }): ReactNode {
  const items = buildScheduledItems(schedule);
  return (
    <Section title="Coming up">
      {items.length === 0 ? (
        <Notice
          icon={BasketballIcon}
          title="No runs lined up"
          message="Find one on the map."
          onPress={() => router.navigate('/')}
        />
      ) : (
        <List>
          {items.map((item) => (
            <ScheduledRow key={item.id} item={item} />
          ))}
        </List>
      )}
    </Section>
  );
}
