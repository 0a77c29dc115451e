import { useState } from 'react';

import type { Block } from '@/api/types';
import { useAssignedBlocks } from '@/hooks/useLists';

import { getBlockKey } from './blockText';

interface Selection {
  /** The value of `chosenBlock` at the tap; a later choice from the full list overrides the tap. */
  chosenBlock: Block | undefined;
  blockKey: string | null;
}

/** Offers the driver's assignments and `chosenBlock`, which comes from the list of all blocks. */
export function useBlockChoice(chosenBlock: Block | undefined) {
  const { data: assignedBlocks = [], isPending } = useAssignedBlocks();
  const [selection, setSelection] = useState<Selection | null>(null);

  const offeredBlocks = chosenBlock ? [chosenBlock, ...assignedBlocks] : assignedBlocks;
  const blocksByKey = new Map(offeredBlocks.map((block) => [getBlockKey(block), block]));
  const blocks = [...blocksByKey.values()];
  const isTapCurrent = selection !== null && selection.chosenBlock === chosenBlock;
  const selectedBlock = isTapCurrent ? blocksByKey.get(selection.blockKey ?? '') : blocks[0];

  return {
    isPending,
    blocks,
    selectedBlock: selectedBlock ?? null,
    onSelect: (block: Block | null) =>
      setSelection({ chosenBlock, blockKey: block && getBlockKey(block) }),
  };
}
