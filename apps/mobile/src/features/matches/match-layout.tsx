import type { Match } from '@streetball/core/contract/matches';
import type { Score } from '@streetball/core/rules/score';
import { router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import type { PropsWithChildren, ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { CourtBackdrop } from '../../ui/court-art';
import { joinDetails } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useSheets, type SheetAction } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { formatDay } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { useProfile } from '../auth/account-provider';
import { CourtRow } from '../courts/court-row';
import { openCase } from '../moderation/open-case';
import { openReportForm } from '../reports/open-report-form';
import { MatchLineups } from './match-lineups';
import { MatchStatusTag } from './match-status-tag';
import { Scoreboard } from './scoreboard';

export const MATCH_TITLE = 'Match';

const SHORT_HEADLINE_LENGTH = 9;
// Keeps a day and a time on one line.
const MAX_HEADLINE_FONT_SCALE = 1.1;

export interface MatchViewProps {
  match: Match;
  onRefresh: () => Promise<unknown>;
}

type MatchLayoutProps = PropsWithChildren<
  MatchViewProps & {
    headline: string;
    score?: Score | null;
    menuActions?: (SheetAction | false)[];
    footer: ReactNode;
  }
>;

export function openMatchChat({ channelId }: Match): void {
  router.navigate(`/chats/${channelId}`);
}

/** What every status shares: the header, the scoreboard, and the lineups and court below `children`. */
export function MatchLayout({ match, onRefresh, headline, score, ...props }: MatchLayoutProps): ReactNode {
  const { menuActions = [], footer, children } = props;
  const { showActions } = useSheets();
  const now = useNow();
  const { isModerator } = useProfile();
  const moderateAction: SheetAction = {
    label: 'Moderate',
    icon: GavelIcon,
    onPress: () => openCase('match', match.id),
  };
  const reportAction: SheetAction = {
    label: 'Report match',
    icon: FlagIcon,
    onPress: () => openReportForm('match', match.id),
  };

  return (
    <Screen
      title={MATCH_TITLE}
      gap={14}
      onRefresh={onRefresh}
      footer={footer}
      backdrop={<CourtBackdrop color={useTheme().colors.textMuted} opacity={0.16} />}
      actions={
        <>
          {match.channelId && (
            <IconButton label="Match chat" icon={ChatCircleIcon} onPress={() => openMatchChat(match)} />
          )}
          <IconButton
            label="Match options"
            icon={DotsThreeIcon}
            onPress={() => showActions(MATCH_TITLE, [...menuActions, reportAction, isModerator && moderateAction])}
          />
        </>
      }
    >
      <Column align="center" gap={4}>
        <MatchStatusTag match={match} />
        <Text
          variant="title"
          size={headline.length > SHORT_HEADLINE_LENGTH ? 38 : 56}
          align="center"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        >
          {headline}
        </Text>
        <Text variant="caption" align="center" numberOfLines={2}>
          {joinDetails(
            match.format,
            match.court.name,
            match.status !== 'scheduled' && formatDay(match.scheduledAt, match.court.timeZone, now),
          )}
        </Text>
      </Column>
      <Scoreboard match={match} score={score} />
      {children}
      {match.format === '3v3' && <MatchLineups match={match} />}
      <ListCard>
        <CourtRow court={match.court} />
      </ListCard>
    </Screen>
  );
}
