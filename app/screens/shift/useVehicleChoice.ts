import { useState } from 'react';
import { useStore } from 'zustand';

import { useDriverServices } from '@/context/services';
import { useVehicles } from '@/hooks/useLists';

import { getVehicleOptions, hasFleetNumber } from './vehicleOptions';

/** Few enough that the block choice stays on the first screen. */
const COLLAPSED_OPTION_COUNT = 3;

/** The vehicle list's search, selection and collapsed state. */
export function useVehicleChoice() {
  const query = useVehicles();
  const locks = useStore(useDriverServices().inspections.store, (state) => state.vehicleLocks);
  const [searchText, setSearchText] = useState('');
  const [tappedVehicleId, setTappedVehicleId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const options = getVehicleOptions(query.data ?? [], locks, searchText);
  const selectedOption = options.find(
    (option) =>
      option.availability !== 'out_of_service' &&
      (tappedVehicleId
        ? option.vehicle.id === tappedVehicleId
        : hasFleetNumber(option, searchText)),
  );
  const visibleOptions = options.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || option === selectedOption,
  );

  return {
    query,
    searchText,
    selectedOption,
    visibleOptions,
    optionCount: options.length,
    isCollapsible: options.length > COLLAPSED_OPTION_COUNT,
    isExpanded,
    toggleExpanded: () => setIsExpanded(!isExpanded),
    selectVehicle: setTappedVehicleId,
    changeSearchText(text: string) {
      setSearchText(text);
      setTappedVehicleId(null);
    },
  };
}

export type VehicleChoice = ReturnType<typeof useVehicleChoice>;
