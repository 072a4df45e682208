import type { SideOption } from '@streetball/core/contract/offer-schemas';
import type { TeamLineup } from '@streetball/core/contract/offers';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { useState } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useProfile } from '../auth/account-provider';

export interface SideSelection<Option extends SideOption = SideOption> {
  options: Option[];
  /** Undefined only when `options` is empty. */
  option: Option | undefined;
  lineup: TeamLineup;
  /** Why the selected side cannot be submitted. */
  refusalText: string | null;
  selectOption: (competitorId: string) => void;
  setPlayerIds: (playerIds: string[]) => void;
}

/** The captain and the first other members. */
function getDefaultLineup(memberIds: string[], captainId: string): string[] {
  return [...memberIds.filter((id) => id === captainId), ...memberIds.filter((id) => id !== captainId)].slice(
    0,
    LINEUP_SIZE,
  );
}

/** The selection is derived from `options` on each render, so it follows a roster that changes while the form is open. */
export function useSideSelection<Option extends SideOption>(
  options: Option[],
  initialId?: string,
): SideSelection<Option> {
  const captainId = useProfile().id;
  const [selectedId, setSelectedId] = useState(initialId);
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  const option =
    options.find(({ competitor }) => competitor.id === selectedId) ??
    options.find(({ refusalReason }) => refusalReason === null) ??
    options[0];

  const memberIds = option?.roster.map((member) => member.id) ?? [];
  const playerIds = pickedIds?.filter((id) => memberIds.includes(id)) ?? getDefaultLineup(memberIds, captainId);
  const lineup = option?.competitor.kind === 'team' ? { teamId: option.competitor.id, playerIds } : null;
  const lineupText = lineup && playerIds.length !== LINEUP_SIZE ? `Pick ${LINEUP_SIZE} players for the lineup` : null;
  return {
    options,
    option,
    lineup,
    refusalText: option?.refusalReason ? ERROR_TEXTS[option.refusalReason] : lineupText,
    selectOption(competitorId) {
      setSelectedId(competitorId);
      setPickedIds(null);
    },
    setPlayerIds: setPickedIds,
  };
}
