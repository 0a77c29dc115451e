import type { JunctionId } from './townDescription';

/** The time zone has no daylight saving time, so every service day is 24 hours long. */
export const DEMO_AGENCY = {
  code: 'riverton',
  name: 'Riverton Transit',
  timezone: 'America/Regina',
};

const ELECTRIC_BUS = {
  type: '12 m electric',
  energy: 'electric',
  height_m: 3.3,
  width_m: 2.55,
  length_m: 12,
  weight_t: 19,
};
const DIESEL_BUS = { ...ELECTRIC_BUS, type: '12 m diesel', energy: 'fuel', weight_t: 18 };
const ARTICULATED_BUS = { ...DIESEL_BUS, type: '18 m articulated', length_m: 18, weight_t: 28 };
/** The only type that fits under the railway on Tannery Lane. */
const MINIBUS = { ...DIESEL_BUS, type: '7 m minibus', height_m: 2.8, length_m: 7, weight_t: 5 };

export const VEHICLES = [
  { fleet_number: '1204', ...ELECTRIC_BUS },
  { fleet_number: '1207', ...DIESEL_BUS },
  { fleet_number: '1212', ...ELECTRIC_BUS },
  { fleet_number: '1311', ...ARTICULATED_BUS },
  { fleet_number: '1402', ...MINIBUS },
];

/** A pair of stops, one on each side of the street, `fraction` of the way from `from` to `to`. */
interface StopDescription {
  name: string;
  /** The name of the stop that serves buses from `to` to `from`. Default: `name`. */
  oppositeName?: string;
  from: JunctionId;
  to: JunctionId;
  fraction: number;
  isTimepoint?: true;
}

// prettier-ignore
export const STOPS: StopDescription[] = [
  { name: 'Market Square', from: 'market', to: 'cathedral', fraction: 0.2, isTimepoint: true },
  { name: 'Cathedral', from: 'cathedral', to: 'parkSquare', fraction: 0.25 },
  { name: 'Park Square', from: 'parkSquare', to: 'westGate', fraction: 0.15 },
  { name: 'Westgate', from: 'parkSquare', to: 'westGate', fraction: 0.75 },
  { name: 'Queensway Library', from: 'westGate', to: 'stationWest', fraction: 0.5 },
  { name: 'Foundry Corner', from: 'stationWest', to: 'station', fraction: 0.25 },
  { name: 'Rail Station', from: 'stationWest', to: 'station', fraction: 0.85, isTimepoint: true },
  { name: 'Tannery Lane', from: 'tannerySouth', to: 'riversideNorth', fraction: 0.4 },
  { name: 'Wharf Meadow', from: 'riversideNorth', to: 'townBridgeWest', fraction: 0.55 },
  { name: 'Riverside Gardens', from: 'townBridgeWest', to: 'riversideSouth', fraction: 0.5 },
  { name: 'Havelock Street', from: 'riversideSouth', to: 'victoria', fraction: 0.45 },
  { name: 'Charles Street', from: 'victoria', to: 'market', fraction: 0.4 },
  { name: 'North Street', from: 'market', to: 'northCross', fraction: 0.75 },
  { name: 'Victoria Place', from: 'cathedral', to: 'victoria', fraction: 0.55 },
  { name: 'Victoria Road', from: 'victoria', to: 'harbourGate', fraction: 0.55 },
  { name: 'Fish Market', from: 'harbourGate', to: 'ferry', fraction: 0.25 },
  { name: 'Ferry Terminal', oppositeName: 'Harbour Steps', from: 'harbourGate', to: 'ferry', fraction: 0.78 },
  { name: 'Quay Bridge', from: 'harbourGate', to: 'quayBridgeWest', fraction: 0.65, isTimepoint: true },
  { name: 'Mill Cross', from: 'millCross', to: 'eastSouth', fraction: 0.25 },
  { name: 'Eastfield Common', from: 'eastSouth', to: 'eastCross', fraction: 0.3 },
  { name: 'Eastfield Shops', from: 'eastCross', to: 'hospital', fraction: 0.35 },
  { name: 'Riverton General Hospital, Main Entrance', from: 'hospital', to: 'hospitalEast', fraction: 0.25, isTimepoint: true },
  { name: 'Town Bridge', from: 'townBridgeEast', to: 'eastCross', fraction: 0.4 },
  { name: 'Bridge Street', from: 'market', to: 'townBridgeWest', fraction: 0.4, isTimepoint: true },
  { name: 'Railway Cottages', from: 'stationWest', to: 'northWest', fraction: 0.6 },
  { name: 'Kingsway School', from: 'northWest', to: 'hillTop', fraction: 0.5 },
  { name: 'Highfield Park', from: 'hillTop', to: 'tanneryNorth', fraction: 0.55 },
  { name: 'North Bridge', from: 'tanneryNorth', to: 'northBridgeWest', fraction: 0.65 },
  { name: 'Riverton College', from: 'northBridgeEast', to: 'college', fraction: 0.7, isTimepoint: true },
];

export interface PatternDescription {
  headsign: string;
  /** The bus serves every stop between these junctions, and runs from the first to the last stop. */
  junctions: JunctionId[];
}

export interface RouteDescription {
  shortName: string;
  longName: string;
  color: string;
  /** Each block runs the patterns in turn, all day, starting one every `tripIntervalMin`. */
  patterns: PatternDescription[];
  tripIntervalMin: number;
  blocks: { id: string; firstDepartureMin: number }[];
}

// prettier-ignore
const HARBOUR_TO_HOSPITAL: JunctionId[] = ['victoria', 'harbourGate', 'ferry', 'harbourGate', 'quayBridgeWest', 'quayBridgeEast', 'millCross', 'eastSouth', 'eastCross', 'hospital', 'hospitalEast'];
// prettier-ignore
const HOSPITAL_TO_COLLEGE: JunctionId[] = ['hospitalEast', 'hospital', 'eastCross', 'townBridgeEast', 'townBridgeWest', 'market', 'northCross', 'station', 'stationWest', 'northWest', 'hillTop', 'tanneryNorth', 'northBridgeWest', 'northBridgeEast', 'college'];

// prettier-ignore
export const ROUTES: RouteDescription[] = [
  {
    shortName: '12',
    longName: 'Town Loop',
    color: '2F5FE3',
    patterns: [
      { headsign: 'Market Square', junctions: ['market', 'cathedral', 'parkSquare', 'westGate', 'stationWest', 'station', 'tannerySouth', 'riversideNorth', 'townBridgeWest', 'riversideSouth', 'victoria', 'market', 'cathedral'] },
    ],
    tripIntervalMin: 15,
    blocks: [{ id: '12A', firstDepartureMin: 2 }, { id: '12B', firstDepartureMin: 9 }],
  },
  {
    shortName: '4',
    longName: 'Town Centre – Harbour – Hospital',
    color: 'B8430F',
    patterns: [
      { headsign: 'General Hospital', junctions: ['market', 'cathedral', ...HARBOUR_TO_HOSPITAL] },
      { headsign: 'Market Square', junctions: [...HARBOUR_TO_HOSPITAL.toReversed(), 'market', 'cathedral'] },
    ],
    tripIntervalMin: 15,
    blocks: [{ id: '4A', firstDepartureMin: 0 }],
  },
  {
    shortName: '7',
    longName: 'Hospital – Rail Station – College',
    color: '7B3FC4',
    patterns: [
      { headsign: 'Riverton College', junctions: HOSPITAL_TO_COLLEGE },
      { headsign: 'General Hospital', junctions: HOSPITAL_TO_COLLEGE.toReversed() },
    ],
    tripIntervalMin: 15,
    blocks: [{ id: '7A', firstDepartureMin: 5 }],
  },
];
