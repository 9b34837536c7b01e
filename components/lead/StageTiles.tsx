import { StyleSheet, View } from 'react-native';

import { StageTile } from '@/components/lead/StageTile';
import { STAGES } from '@/constants/stages';
import { spacing } from '@/constants/theme';
import type { LeadCounts, Stage } from '@/types/api';
import { playSelectionHaptic } from '@/utils/feedback';

interface StageTilesProps {
  counts: LeadCounts | undefined;
  value: Stage;
  onChange: (stage: Stage) => void;
}

export function StageTiles({ counts, value, onChange }: StageTilesProps) {
  function selectStage(stage: Stage) {
    playSelectionHaptic();
    onChange(stage);
  }

  return (
    <View role="tablist" aria-label="Leads by stage" style={styles.row}>
      {STAGES.map((stage) => (
        <StageTile
          key={stage}
          stage={stage}
          count={counts?.[stage]}
          isSelected={stage === value}
          onPress={() => selectStage(stage)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
