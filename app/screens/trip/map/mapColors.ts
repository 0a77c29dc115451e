const DAY_MAP_COLORS = {
  land: '#EEF1EE',
  park: '#CFE8C8',
  water: '#B9DCF0',
  building: '#E0E4E1',
  road: '#FFFFFF',
  roadCasing: '#D2D8D5',
  rail: '#B4BDBA',
  streetLabel: '#566362',
  stopLabel: '#101B1A',
  labelHalo: '#FFFFFF',
  route: '#09B8A9',
  routeCasing: '#00635B',
  drivenRoute: '#AEBBB9',
  reroute: '#6FF0E4',
  marker: '#FFFFFF',
  markerOutline: '#06302C',
  vehicle: '#00635B',
};

export type MapColors = typeof DAY_MAP_COLORS;

const NIGHT_MAP_COLORS: MapColors = {
  ...DAY_MAP_COLORS,
  land: '#101B1A',
  park: '#12301F',
  water: '#0D2A3A',
  building: '#1A2827',
  road: '#3B4E4C',
  roadCasing: '#0B1413',
  rail: '#435553',
  streetLabel: '#9FB1AF',
  stopLabel: '#EEF6F5',
  labelHalo: '#0B1413',
  route: '#2ED9C9',
  routeCasing: '#06554D',
  drivenRoute: '#566967',
};

export const MAP_COLORS = { day: DAY_MAP_COLORS, night: NIGHT_MAP_COLORS };
