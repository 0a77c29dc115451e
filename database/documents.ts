import type { AlertRecord, AlertState, IncidentRecord, InspectionRecord, Trip } from '@/api/types';

// The shapes of JSON columns. A change that old rows do not satisfy needs a migration.

export interface Photo {
  id: string;
  fileName: string;
  widthPx: number;
}

export interface InspectionAnswer {
  result: InspectionRecord['results'][number]['result'] | null;
  note: string;
  photos: Photo[];
}

export interface InspectionDraft {
  odometer: string;
  energyPct: string;
  /** By checklist item ID. */
  answers: Record<string, InspectionAnswer>;
}

export interface IncidentDraft extends Pick<IncidentRecord, 'occurredAt' | 'lat' | 'lon'> {
  type: IncidentRecord['type'] | null;
  nearStopName: string | null;
  description: string;
  photos: Photo[];
}

export interface StoredAlert {
  record: AlertRecord;
  nearStopName: string | null;
  /** Null until the server has committed the alert. */
  serverState: AlertState | null;
}

export type TripWithoutShape = Omit<Trip, 'shape'>;
