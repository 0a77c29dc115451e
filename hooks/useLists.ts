import { useQuery } from '@tanstack/react-query';

import type { Block } from '@/api/types';
import { createListQueries } from '@/context/listQueries';
import { useDriverServices } from '@/context/services';

// Each hook returns React Query's result. `data` is the cached list even when a refetch failed.

/** A late bus may still be running a block after its scheduled end. */
const BLOCK_GRACE_MS = 3 * 3_600_000;

/** Keeps an earlier day's cached blocks from being offered offline. */
function isCurrent(block: Block, nowMs: number): boolean {
  const serviceDayEndMs = Date.parse(block.startsAt) + 24 * 3_600_000 - BLOCK_GRACE_MS;
  return nowMs < Math.max(Date.parse(block.endsAt) + BLOCK_GRACE_MS, serviceDayEndMs);
}

export function useVehicles() {
  return useQuery(createListQueries(useDriverServices()).vehicles);
}

export function useChecklist(vehicleTypeId: string) {
  return useQuery({
    ...createListQueries(useDriverServices()).checklists,
    select: (items) => items.filter((item) => item.vehicleTypeId === vehicleTypeId),
  });
}

export function useBlocks() {
  const services = useDriverServices();
  return useQuery({
    ...createListQueries(services).blocks,
    select: (blocks) => blocks.filter((block) => isCurrent(block, services.scope.getNowMs())),
  });
}

export function useAssignedBlocks() {
  const services = useDriverServices();
  return useQuery({
    ...createListQueries(services).assignments,
    select: (assignments) =>
      assignments
        .map((assignment) => assignment.block)
        .filter((block) => isCurrent(block, services.scope.getNowMs())),
  });
}
