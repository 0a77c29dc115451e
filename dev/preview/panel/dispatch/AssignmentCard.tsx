import { skipToken, useQuery } from '@tanstack/react-query';

import { requireData, type TypedClient } from '@/dev/dispatch/typedClient';
import { formatTimeRange } from '@/utils/time';

import { ActionSelect, PanelCard } from '../parts';

export function AssignmentCard({ api, timezone }: { api: TypedClient; timezone: string }) {
  const { data: drivers = [] } = useQuery({
    queryKey: ['drivers'],
    queryFn: () => requireData(api.GET('/dispatch/drivers')),
  });
  const { data: blocks = [] } = useQuery({
    queryKey: ['blocks'],
    queryFn: () => requireData(api.GET('/blocks')),
  });
  const date = blocks
    .map((block) => block.serviceDate)
    .sort()
    .at(-1);
  const { data: assignments = [] } = useQuery({
    queryKey: ['assignments', date],
    queryFn: date
      ? () => requireData(api.GET('/dispatch/assignments', { params: { query: { date } } }))
      : skipToken,
  });

  function assignBlock(driverId: string, blockIndex: number) {
    const { id: blockId, serviceDate } = blocks[blockIndex]!;
    return requireData(
      api.POST('/dispatch/assignments', { body: { driverId, blockId, serviceDate } }),
    );
  }

  function describeAssignments(driverId: string): string {
    const blockIds = assignments
      .filter((row) => row.driverId === driverId)
      .map((row) => row.blockId);
    return blockIds
      .map((blockId) => blocks.find(({ id }) => id === blockId)?.name ?? blockId)
      .join(', ');
  }

  return (
    <PanelCard title="Assignments" icon="calendar-account-outline">
      {drivers.map(({ id, displayName }) => (
        <div key={id} className="row">
          <span className="fill">
            {displayName} <span className="secondary">{describeAssignments(id)}</span>
          </span>
          <ActionSelect
            label="Assign"
            optionLabels={blocks.map(
              ({ name, startsAt, endsAt }) =>
                `${name}, ${formatTimeRange(startsAt, endsAt, timezone)}`,
            )}
            onSelect={(blockIndex) => assignBlock(id, blockIndex)}
          />
        </div>
      ))}
    </PanelCard>
  );
}
