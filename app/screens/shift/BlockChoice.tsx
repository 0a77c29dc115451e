import { StyleSheet, View } from 'react-native';

import type { Block } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Tile } from '@/components/Tile';
import { SPACING } from '@/constants/theme';
import { useAgency } from '@/context/services';
import { useAppTheme } from '@/context/theme';

import { describeBlock, getBlockKey } from './blockText';

const MIN_TILE_WIDTH = 160;

interface BlockChoiceProps {
  blocks: Block[];
  selectedBlock: Block | null;
  onSelect(block: Block | null): void;
}

export function BlockChoice({ blocks, selectedBlock, onSelect }: BlockChoiceProps) {
  const { timezone } = useAgency();
  const { textScale } = useAppTheme();
  return (
    <View role="radiogroup" aria-label="Block" style={styles.tiles}>
      {[...blocks, null].map((block) => (
        <Tile
          key={block ? getBlockKey(block) : 'none'}
          isSelected={block === selectedBlock}
          onPress={() => onSelect(block)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * textScale }]}
        >
          <AppText variant="subtitle">{block?.name ?? 'No block'}</AppText>
          <AppText variant="caption" color="textSecondary">
            {block ? describeBlock(block, timezone) : 'Free run only'}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, alignItems: 'flex-start', gap: 0, padding: SPACING.md },
});
