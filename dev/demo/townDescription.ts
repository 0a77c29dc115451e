import type { Point } from './planarGeometry';

export type Tags = Record<string, string>;

export const TOWN_ORIGIN = { lat: 51.1, lon: -106.6 };

/** The points at which described streets meet or change their tags. */
export const JUNCTIONS = {
  market: [-120, -20],
  oldGreen: [-430, 50],
  westGate: [-800, 110],
  cathedral: [-300, -310],
  victoria: [-10, -340],
  parkSquare: [-660, -400],
  northCross: [-170, 240],
  station: [-190, 470],
  stationWest: [-720, 440],
  tannerySouth: [30, 480],
  underpassSouth: [42, 555],
  underpassNorth: [48, 615],
  tanneryNorth: [70, 930],
  riversideNorth: [260, 440],
  riversideSouth: [300, -310],
  townBridgeWest: [200, 60],
  townBridgeEast: [420, 105],
  harbourGate: [110, -700],
  ferry: [70, -1060],
  southCross: [-400, -740],
  quayBridgeWest: [520, -685],
  quayBridgeEast: [720, -665],
  millCross: [870, -630],
  eastSouth: [820, -230],
  eastCross: [700, 170],
  hospital: [1130, 280],
  hospitalEast: [1420, 230],
  college: [900, 900],
  northBridgeWest: [480, 930],
  northBridgeEast: [640, 925],
  hillTop: [-290, 970],
  northWest: [-730, 880],
  bypassWest: [-1560, 260],
  westCross: [-1150, 130],
  southWest: [-1080, -560],
} as const satisfies Record<string, Point>;

export type JunctionId = keyof typeof JUNCTIONS;

export const ROUNDABOUT_RADII_M: Partial<Record<JunctionId, number>> = {
  westGate: 24,
  ferry: 22,
  eastCross: 22,
  bypassWest: 32,
};

export interface StreetDescription {
  tags: Tags;
  /** The street curves through these, in the direction that its `oneway` tag refers to. */
  path: (JunctionId | Point)[];
}

function describeStreet(
  name: string,
  highway: string,
  speedLimitKph: number,
  path: StreetDescription['path'],
  tags: Tags = {},
): StreetDescription {
  return { tags: { name, highway, maxspeed: String(speedLimitKph), ...tags }, path };
}

const ONE_WAY = { oneway: 'yes' };

// prettier-ignore
export const STREETS: StreetDescription[] = [
  describeStreet('Riverton Bypass', 'trunk', 90, [[-1750, -1000], [-1620, -400], 'bypassWest', [-1430, 950], [-1000, 1520], [-400, 1850]]),
  describeStreet('Western Avenue', 'primary', 60, ['bypassWest', [-1350, 180], 'westCross', [-970, 140], 'westGate']),
  describeStreet('High Street', 'primary', 40, ['westGate', [-610, 60], 'oldGreen', [-270, 30], 'market']),
  describeStreet('Bridge Street', 'primary', 50, ['market', [40, -5], 'townBridgeWest', 'townBridgeEast', [560, 120], 'eastCross']),
  describeStreet('Eastfield Road', 'primary', 50, ['eastCross', [910, 260], 'hospital', 'hospitalEast', [1850, 300]]),
  describeStreet('Queensway', 'secondary', 50, ['southCross', [-560, -600], 'parkSquare', [-780, -150], 'westGate', [-780, 290], 'stationWest', [-690, 660], 'northWest', [-860, 1150], [-880, 1380]]),
  describeStreet('Kingsway', 'secondary', 60, [[-1280, 800], [-1000, 810], 'northWest', [-510, 960], 'hillTop', [-100, 925], 'tanneryNorth', [280, 955], 'northBridgeWest', 'northBridgeEast', 'college', [1200, 1000], [1700, 1250]]),
  describeStreet('College Road', 'secondary', 50, [[880, 1450], [940, 1170], 'college', [830, 680], [790, 420], 'eastCross']),
  describeStreet('Mill Road', 'secondary', 50, ['eastCross', [730, -40], 'eastSouth', [880, -430], 'millCross', [900, -850], [1050, -1040]]),
  describeStreet('Station Road', 'secondary', 50, ['stationWest', [-460, 440], 'station', 'tannerySouth', 'riversideNorth']),
  describeStreet('Riverside', 'tertiary', 40, ['riversideNorth', [200, 250], 'townBridgeWest', [230, -130], 'riversideSouth']),
  describeStreet('North Street', 'tertiary', 40, ['market', [-165, 110], 'northCross', [-160, 360], 'station']),
  describeStreet('Stow Hill', 'tertiary', 30, ['market', [-190, -130], [-270, -210], 'cathedral'], ONE_WAY),
  describeStreet('Charles Street', 'tertiary', 30, ['victoria', [-20, -220], [-80, -120], 'market'], ONE_WAY),
  describeStreet('Havelock Street', 'tertiary', 40, ['riversideSouth', [150, -345], 'victoria', [-160, -345], 'cathedral']),
  describeStreet('Park Road', 'tertiary', 40, ['cathedral', [-480, -330], 'parkSquare', [-870, -510], 'southWest', [-1400, -700]]),
  describeStreet('Victoria Road', 'secondary', 50, ['victoria', [20, -520], 'harbourGate']),
  describeStreet('Harbour Road', 'tertiary', 40, ['harbourGate', [125, -880], 'ferry']),
  describeStreet('Southgate', 'secondary', 50, [[-1000, -1000], [-700, -880], 'southCross', [-150, -700], 'harbourGate', [320, -715], 'quayBridgeWest', 'quayBridgeEast', 'millCross', [1200, -520], [1800, -560]]),
  describeStreet('The Esplanade', 'tertiary', 30, ['southCross', [-370, -920], [-250, -1040], [-80, -1070], 'ferry', [260, -1040], [440, -1030]]),
  describeStreet('Skinner Street', 'tertiary', 30, ['oldGreen', [-400, 190], [-290, 245], 'northCross']),
  describeStreet('Talbot Lane', 'residential', 30, ['cathedral', [-400, -190], [-440, -70], 'oldGreen'], ONE_WAY),
  describeStreet('Tannery Lane', 'tertiary', 40, ['tannerySouth', 'underpassSouth', 'underpassNorth', [35, 770], 'tanneryNorth']),
  describeStreet('Blenheim Drive', 'tertiary', 40, ['southWest', [-1180, -330], [-1130, -100], 'westCross', [-1130, 330], [-950, 450], 'stationWest']),
  describeStreet('Highfield Road', 'tertiary', 40, ['hillTop', [-270, 1150], [-340, 1330], [-300, 1560]]),
  describeStreet('Meadow Way', 'tertiary', 40, ['eastSouth', [1030, -170], [1150, 30], 'hospital']),
];

/** Tags for the part of a street between two adjacent junctions, in the order of its `path`. */
export const LINK_TAGS: [from: JunctionId, to: JunctionId, tags: Tags][] = [
  ['underpassSouth', 'underpassNorth', { maxheight: '3.0' }],
  ['townBridgeWest', 'townBridgeEast', { bridge: 'yes', layer: '1' }],
  ['northBridgeWest', 'northBridgeEast', { bridge: 'yes', layer: '1' }],
  ['quayBridgeWest', 'quayBridgeEast', { bridge: 'yes', layer: '1' }],
  ['market', 'cathedral', { lanes: '2', 'turn:lanes': 'left|right' }],
  ['victoria', 'market', { lanes: '3', 'turn:lanes': 'left|through|right' }],
  ['cathedral', 'parkSquare', describeForwardLanes('left|through|right')],
  ['westGate', 'stationWest', describeForwardLanes('left;through|through|right')],
  ['victoria', 'harbourGate', describeForwardLanes('left|through;right')],
  ['quayBridgeEast', 'millCross', describeForwardLanes('left|through|through;right')],
  ['riversideSouth', 'victoria', describeForwardLanes('left|through|right')],
];

function describeForwardLanes(turnLanes: string): Tags {
  const laneCount = turnLanes.split('|').length;
  return {
    lanes: String(laneCount + 1),
    'lanes:forward': String(laneCount),
    'lanes:backward': '1',
    'turn:lanes:forward': turnLanes,
  };
}

// prettier-ignore
export const RIVER: Point[] = [[60, 2000], [260, 1500], [500, 1160], [560, 780], [420, 420], [320, 100], [410, -240], [590, -530], [620, -900], [590, -1260]];

// prettier-ignore
export const RAILWAY: Point[] = [[-2000, 760], [-1250, 630], [-650, 565], [-200, 560], [200, 600], [560, 630], [1000, 560], [1500, 620], [2000, 780]];

// prettier-ignore
const SHORELINE: Point[] = [[-2000, -1250], [-1500, -1120], [-1050, -1180], [-650, -1090], [-300, -1140], [70, -1150], [430, -1110], [760, -1130], [1050, -1210], [1350, -1060], [1650, -980], [2000, -1100]];

interface AreaDescription {
  tags: Tags;
  /** Curved where it is a shore or a wood, straight where it follows streets. */
  outline: 'curved' | 'straight';
  points: Point[];
}

// prettier-ignore
export const AREAS: AreaDescription[] = [
  { tags: { natural: 'water', name: 'Lake Arden' }, outline: 'curved', points: [...SHORELINE, [2050, -1700], [0, -2100], [-2050, -1750]] },
  { tags: { leisure: 'park', name: 'Victoria Park' }, outline: 'straight', points: [[-630, -415], [-480, -348], [-330, -330], [-300, -480], [-340, -600], [-470, -660], [-560, -565]] },
  { tags: { natural: 'water', name: 'Boating Pond' }, outline: 'curved', points: [[-500, -440], [-430, -410], [-380, -460], [-400, -540], [-450, -510], [-500, -500]] },
  { tags: { leisure: 'park', name: 'Old Green' }, outline: 'straight', points: [[-445, 68], [-430, 170], [-540, 185], [-560, 72]] },
  { tags: { leisure: 'park', name: 'Cathedral Close' }, outline: 'straight', points: [[-278, -298], [-255, -222], [-185, -250], [-180, -328]] },
  { tags: { leisure: 'park', name: 'Market Gardens' }, outline: 'straight', points: [[-92, -38], [-10, -32], [-5, -95], [-62, -110]] },
  { tags: { leisure: 'park', name: 'Riverside Gardens' }, outline: 'straight', points: [[218, 40], [246, -125], [312, -285], [380, -280], [310, -100], [280, 55]] },
  { tags: { leisure: 'park', name: 'Wharf Meadow' }, outline: 'straight', points: [[215, 90], [216, 248], [274, 430], [375, 425], [305, 250], [282, 100]] },
  { tags: { leisure: 'park', name: 'College Fields' }, outline: 'straight', points: [[930, 885], [1200, 975], [1290, 760], [1180, 640], [860, 660]] },
  { tags: { leisure: 'park', name: 'Eastfield Common' }, outline: 'curved', points: [[930, -260], [1080, -210], [1230, -270], [1200, -450], [1040, -520], [930, -450]] },
  { tags: { leisure: 'park', name: 'Highfield Park' }, outline: 'curved', points: [[-230, 1000], [-60, 970], [90, 1030], [60, 1200], [-120, 1260], [-230, 1170]] },
  { tags: { leisure: 'park', name: 'Blenheim Recreation Ground' }, outline: 'straight', points: [[-1110, -90], [-1120, 105], [-960, 118], [-940, -70]] },
  { tags: { leisure: 'park', name: 'Lakeside Park' }, outline: 'curved', points: [[-900, -1020], [-680, -915], [-450, -830], [-400, -960], [-400, -1070], [-650, -1050]] },
  { tags: { leisure: 'park', name: 'Arden Woods' }, outline: 'curved', points: [[520, 1250], [760, 1180], [830, 1450], [700, 1800], [300, 1850], [330, 1560]] },
];

/** Side streets and buildings stay inside this outline. */
// prettier-ignore
export const TOWN_LIMIT: Point[] = [[-1450, -850], [-1520, -200], [-1450, 500], [-1280, 1000], [-900, 1430], [-300, 1580], [250, 1380], [900, 1480], [1450, 1150], [1550, 500], [1600, -200], [1480, -800], [1100, -1200], [0, -1250], [-1050, -1150]];

export interface District {
  center: Point;
  radiusM: number;
  /** The least distance between parallel side streets. */
  streetSpacingM: number;
  /** The largest turn of a side street, in radians per step. */
  maxCurvature: number;
  buildingWidthM: [min: number, max: number];
  buildingDepthM: [min: number, max: number];
  buildingGapM: number;
  /** How far behind the kerb each row of buildings starts. */
  rowSetbacksM: number[];
}

/** A point belongs to the first district that contains it. */
// prettier-ignore
export const DISTRICTS: District[] = [
  { center: [-110, 30], radiusM: 470, streetSpacingM: 52, maxCurvature: 0.1, buildingWidthM: [14, 34], buildingDepthM: [14, 26], buildingGapM: 1, rowSetbacksM: [1, 28] },
  { center: [260, -900], radiusM: 300, streetSpacingM: 90, maxCurvature: 0.01, buildingWidthM: [30, 70], buildingDepthM: [22, 40], buildingGapM: 7, rowSetbacksM: [4] },
  { center: [1180, 340], radiusM: 200, streetSpacingM: 100, maxCurvature: 0.03, buildingWidthM: [30, 70], buildingDepthM: [22, 45], buildingGapM: 8, rowSetbacksM: [8] },
  { center: [0, 0], radiusM: 950, streetSpacingM: 60, maxCurvature: 0.035, buildingWidthM: [16, 42], buildingDepthM: [11, 16], buildingGapM: 3, rowSetbacksM: [3, 26] },
  { center: [0, 0], radiusM: Infinity, streetSpacingM: 70, maxCurvature: 0.07, buildingWidthM: [12, 20], buildingDepthM: [10, 15], buildingGapM: 8, rowSetbacksM: [7] },
];

const splitWords = (text: string) => text.trim().split(/\s+/);

export const SIDE_STREET_NAMES = splitWords(`
  Abbey Albert Alder Alma Arden Ash Baker Barley Beacon Beech Birch Bishop Brewery Bramble Brook
  Canal Carlton Castle Cedar Chandler Chapel Cherry Chestnut Church Clarence Clover Cooper Corn
  Crown Dale Draper Duke Elm Emerson Fern Fletcher Forge Foundry Fountain Garden George Glebe
  Granary Grove Hawthorn Hazel Heron Hill Holly Ivy Juniper Kestrel Larch Laurel Linden Malt Manor
  Maple Mason Milton Nelson Oak Orchard Osborne Pine Poplar Potter Priory Quarry Regent Rose Rowan
  Saddler School Spring Spruce Sycamore Temple Union Vine Walnut Warren Weaver Wharf Willow York
`);
export const THROUGH_STREET_SUFFIXES = splitWords('Street Road Lane Avenue Terrace Drive Way Row');
export const DEAD_END_SUFFIXES = splitWords('Close Court Place Mews Gardens');
