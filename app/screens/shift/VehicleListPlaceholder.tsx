import { StyleSheet, View } from 'react-native';

import { LoadError } from '@/components/LoadError';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';

import type { VehicleChoice } from './useVehicleChoice';

/** Stands in for the vehicle list while it is loading, failed, empty or without a match. */
export function VehicleListPlaceholder({
  query,
  searchText,
}: Pick<VehicleChoice, 'query' | 'searchText'>) {
  function renderContent() {
    if (query.isPending) return <Skeleton label="Loading vehicles" heights={[67, 67, 67]} />;
    if (!query.data)
      return <LoadError subject="vehicles" onRetry={query.refetch} isRetrying={query.isFetching} />;
    const isFleetEmpty = query.data.length === 0;
    return (
      <Notice
        tone="neutral"
        icon={isFleetEmpty ? 'bus-alert' : 'magnify-close'}
        title={isFleetEmpty ? 'No vehicles yet' : `No vehicle matches “${searchText.trim()}”`}
        detail={isFleetEmpty ? 'Ask your agency to add its fleet.' : 'Check the number on the bus.'}
      />
    );
  }
  return <View style={styles.container}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.md },
});
