import type { ModeratedCourt } from '@streetball/core/contract/moderation-views';
import { router } from 'expo-router';
import { ArrowsMergeIcon } from 'phosphor-react-native/src/icons/ArrowsMerge';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { use, useState, type ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { ListCard, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { RadioList } from '../../ui/radio-list';
import { ActionRow, ReportIdContext } from './action-sheet';

const METERS_PER_FOOT = 0.3048;

function MergeAction({ court }: { court: ModeratedCourt }): ReactNode {
  const isMetric = usePlatform().distanceUnit === 'kilometers';
  const [destinationCourtId, setDestinationCourtId] = useState<string>();
  const label = 'Merge into another court';
  if (court.mergeCandidates.length === 0) {
    return (
      <ListRow
        title={label}
        titleColor="textMuted"
        subtitle="There’s no other court close enough"
        icon={ArrowsMergeIcon}
      />
    );
  }
  return (
    <ActionRow
      routeName="mergeCourt"
      input={destinationCourtId === undefined ? null : { courtId: court.id, destinationCourtId }}
      label={label}
      icon={ArrowsMergeIcon}
      isDestructive
      title="Merge court"
      consequence={`${court.name} leaves the map. Its runs, offers, matches, results, tournaments and regulars move to the court you pick. This can’t be undone.`}
      confirmLabel={destinationCourtId === undefined ? 'Pick a court first' : 'Merge'}
      successText="Courts merged"
    >
      <RadioList
        label="Court to keep"
        options={court.mergeCandidates.map(({ id, name, distanceMeters }) => ({
          value: id,
          title: name,
          description: isMetric
            ? `${distanceMeters} m away`
            : `${Math.round(distanceMeters / METERS_PER_FOOT)} ft away`,
        }))}
        value={destinationCourtId}
        onChange={setDestinationCourtId}
      />
    </ActionRow>
  );
}

export function CourtActions({ court }: { court: ModeratedCourt }): ReactNode {
  const reportId = use(ReportIdContext);
  const input = { courtId: court.id };
  if (court.status === 'merged') {
    return (
      <Notice icon={ArrowsMergeIcon} title="This court was merged" message="Its links open the court that was kept." />
    );
  }
  return (
    <ListCard>
      <ListRow
        title="Edit court"
        icon={PencilSimpleIcon}
        onPress={() =>
          router.push({ pathname: `/moderation/courts/${court.id}/edit`, params: reportId ? { reportId } : {} })
        }
      />
      <MergeAction court={court} />
      {court.status === 'hidden' ? (
        <ActionRow
          key="restore"
          routeName="restoreCourt"
          input={input}
          label="Restore court"
          icon={CheckCircleIcon}
          title={`Restore ${court.name}?`}
          consequence="It goes back on the map with its leaderboard. What was cancelled stays cancelled."
          confirmLabel="Restore"
          successText="Court restored"
        />
      ) : (
        <ActionRow
          key="hide"
          routeName="hideCourt"
          input={input}
          label="Hide court"
          icon={ProhibitIcon}
          isDestructive
          title={`Hide ${court.name}?`}
          consequence="It leaves the map and stops being anyone’s home court. Its runs, offers, upcoming matches and tournaments are cancelled."
          confirmLabel="Hide"
          successText="Court hidden"
        />
      )}
    </ListCard>
  );
}
