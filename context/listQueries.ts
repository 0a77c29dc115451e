import { queryOptions } from '@tanstack/react-query';

import type { ApiResult } from '@/api/http';
import type { DriverServices } from '@/services/driverServices';

function createListQuery<Data>(name: string, request: () => Promise<ApiResult<Data>>) {
  return queryOptions({
    queryKey: [name],
    async queryFn() {
      const result = await request();
      if (!result.isOk) throw new Error(`Request for ${name} failed: ${result.failure.kind}.`);
      return result.data;
    },
  });
}

export function createListQueries({ scope, assignments }: DriverServices) {
  return {
    vehicles: createListQuery('vehicles', scope.api.getVehicles),
    checklists: createListQuery('checklists', scope.api.getChecklists),
    blocks: createListQuery('blocks', scope.api.getBlocks),
    assignments: createListQuery('assignments', assignments.fetchAssignments),
  };
}
