export const INCIDENT_TYPES = {
  collision: { label: 'Collision', icon: 'car-emergency' },
  passenger_injury: { label: 'Passenger injury', icon: 'account-injury-outline' },
  disturbance: { label: 'Disturbance', icon: 'account-alert-outline' },
  fare_dispute: { label: 'Fare dispute', icon: 'cash-remove' },
  road_hazard: { label: 'Road hazard', icon: 'road-variant' },
  other: { label: 'Other', icon: 'dots-horizontal' },
} as const;
