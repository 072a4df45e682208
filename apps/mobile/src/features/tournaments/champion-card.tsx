import type { Tournament } from '@streetball/core/contract/tournaments';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AvatarLink } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { CourtBackdrop } from '../../ui/court-art';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { describeWin } from './bracket-text';
import { getEntrantKind } from './tournament-text';

const MAX_LARGE_NAME_LENGTH = 12;

/** `ref` is the view that is shared as an image, so it names the tournament again. */
export function ChampionCard({ tournament, ref }: { tournament: Tournament; ref: Ref<View> }): ReactNode {
  const { colors } = useTheme();
  const champion = tournament.entrants.find(({ id }) => id === tournament.championId);
  const finalGame = tournament.bracket.at(-1)?.[0];
  if (!champion || !finalGame) {
    return <Notice icon={TrophyIcon} title="No champion this time" message="Nobody was left to play the final." />;
  }
  const kind = getEntrantKind(tournament);
  const borderRadius = kind === 'team' ? 32 : RADII.pill;
  return (
    <View ref={ref} collapsable={false}>
      <Card tone="gold" style={{ alignItems: 'center', paddingVertical: 24, overflow: 'hidden' }}>
        <CourtBackdrop color={colors.gold} opacity={0.14} />
        <Animated.View entering={ZoomIn.duration(350)}>
          <Icon icon={TrophyIcon} color="gold" size={44} weight="fill" />
        </Animated.View>
        <View style={{ padding: 4, borderWidth: 2.5, borderRadius, borderColor: colors.gold }}>
          <AvatarLink id={champion.id} name={champion.name} kind={kind} size={88} />
        </View>
        <Column gap={2} style={{ marginTop: 4, alignSelf: 'stretch' }}>
          <Text variant="label" color="gold" align="center">
            Champion
          </Text>
          <Text variant="title" size={champion.name.length > MAX_LARGE_NAME_LENGTH ? 30 : 44} align="center">
            {champion.name}
          </Text>
          <Text variant="bodyStrong" align="center">
            {describeWin(tournament, finalGame)}
          </Text>
          <Text variant="caption" align="center">
            {joinDetails(tournament.name, tournament.court.name)}
          </Text>
        </Column>
      </Card>
    </View>
  );
}
