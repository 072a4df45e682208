import type { Match } from '@streetball/core/contract/matches';
import type { Score } from '@streetball/core/rules/score';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { RADII } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { ResultCard } from './result-card';

interface ShareResultSheetProps {
  match: Match;
  score: Score;
  onClose: () => void;
}

export function ShareResultSheet({ match, score, onClose }: ShareResultSheetProps): ReactNode {
  const { sharing } = usePlatform();
  const cardRef = useRef<View>(null);
  return (
    <Sheet title="Share the result" onClose={onClose}>
      <View style={{ borderRadius: RADII.card, overflow: 'hidden' }}>
        <View ref={cardRef} collapsable={false}>
          <ResultCard match={match} score={score} />
        </View>
      </View>
      <Button
        label="Share image"
        icon={ExportIcon}
        onPress={() => void sharing.shareViewAsImage(cardRef).catch(showErrorToast)}
      />
    </Sheet>
  );
}
