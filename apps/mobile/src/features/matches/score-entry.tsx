import { scoreSchema } from '@streetball/core/contract/matches';
import { getMargin, getOppositeSide, getWinningSide, type Score, type Side } from '@streetball/core/rules/score';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { appendDraftDigit, createScoreDraft, deleteDraftDigit, parseScoreDraft, selectDraftSide } from './score-draft';
import { ScoreKeypad } from './score-keypad';

interface ScoreTileProps {
  name: string;
  digits: string;
  isActive: boolean;
  onPress: () => void;
}

function ScoreTile({ name, digits, isActive, onPress }: ScoreTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={`${name}: ${digits === '' ? 'no score' : digits}`}
      onPress={onPress}
      style={{
        flex: 1,
        alignItems: 'center',
        paddingHorizontal: 8,
        paddingTop: 8,
        borderRadius: RADII.card,
        borderWidth: 2,
        borderColor: isActive ? colors.accent : colors.border,
        backgroundColor: isActive ? colors.accentSurface : colors.transparent,
      }}
    >
      <Text variant="captionStrong" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="number" size={54} color={digits === '' ? 'textMuted' : 'text'}>
        {digits === '' ? '–' : digits}
      </Text>
    </Touchable>
  );
}

interface ScoreEntryProps {
  names: Record<Side, string>;
  /** Shown on the left and typed first. */
  firstSide?: Side;
  initialScore?: Score | null;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (score: Score) => void;
}

/** Score input for one thumb. Place it in a Sheet. */
export function ScoreEntry({ names, firstSide = 'a', initialScore, ...submission }: ScoreEntryProps): ReactNode {
  const { submitLabel, isSubmitting, onSubmit } = submission;
  const [draft, setDraft] = useState(() => createScoreDraft(firstSide, initialScore));
  const score = parseScoreDraft(draft);
  const error = score && v.safeParse(scoreSchema, score).issues?.[0].message;
  const summary = score ? `${names[getWinningSide(score)]} won by ${getMargin(score)}` : 'Enter both scores';

  return (
    <Column gap={10}>
      <Row gap={10} align="stretch" role="radiogroup">
        {[firstSide, getOppositeSide(firstSide)].map((side) => (
          <ScoreTile
            key={side}
            name={names[side]}
            digits={draft.digits[side]}
            isActive={side === draft.activeSide}
            onPress={() => setDraft((current) => selectDraftSide(current, side))}
          />
        ))}
      </Row>
      <Text variant="caption" color={error ? 'danger' : 'textMuted'} align="center" aria-live="polite">
        {error ?? summary}
      </Text>
      <ScoreKeypad
        onPressDigit={(digit) => setDraft((current) => appendDraftDigit(current, digit))}
        onPressNext={() => setDraft((current) => selectDraftSide(current, getOppositeSide(current.activeSide)))}
        onPressDelete={() => setDraft(deleteDraftDigit)}
      />
      <Button
        label={submitLabel}
        isDisabled={!score || Boolean(error)}
        isLoading={isSubmitting}
        onPress={() => score && onSubmit(score)}
      />
    </Column>
  );
}
