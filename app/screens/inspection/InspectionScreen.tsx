import { useEffect, useState } from 'react';

import type { RootScreenProps } from '@/app/routes';
import { LoadError } from '@/components/LoadError';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Skeleton } from '@/components/Skeleton';
import { useDriverServices } from '@/context/services';
import type { InspectionDraft } from '@/database/documents';
import { useChecklist } from '@/hooks/useLists';
import { useOpenShift } from '@/hooks/useOpenShift';

import { InspectionForm } from './InspectionForm';

const TITLES = { pre: 'Pre-trip inspection', post: 'Post-trip inspection' };

export function InspectionScreen({ navigation, route }: RootScreenProps<'Inspection'>) {
  const { kind } = route.params;
  const { inspections } = useDriverServices();
  const shift = useOpenShift();
  const checklist = useChecklist(shift.vehicle.typeId);
  const [stored, setStored] = useState<{ draft: InspectionDraft | null } | null>(null);
  useEffect(() => {
    void inspections.readDraft(kind).then((draft) => setStored({ draft }));
  }, [inspections, kind]);

  function leaveForm(result: 'passed' | 'out_of_service') {
    if (result === 'out_of_service') navigation.replace('OutOfService');
    else if (kind === 'post') navigation.replace('EndShift');
    else navigation.popTo('Tabs', { screen: 'Trips' });
  }

  const frame = { title: TITLES[kind], onBack: navigation.goBack };
  if (stored && checklist.data) {
    return (
      <InspectionForm
        {...frame}
        kind={kind}
        shift={shift}
        items={checklist.data}
        storedDraft={stored.draft}
        onSubmitted={leaveForm}
      />
    );
  }
  return (
    <ScreenFrame {...frame}>
      {checklist.isError && !checklist.data ? (
        <LoadError
          subject="the checklist"
          onRetry={checklist.refetch}
          isRetrying={checklist.isFetching}
        />
      ) : (
        <Skeleton label="Loading checklist" heights={[56, 116, 116, 116, 116]} />
      )}
    </ScreenFrame>
  );
}
