export const AREA_ICONS = {
  municipalities: 'town-hall',
  isochrone: 'clock-outline',
  isodistance: 'map-marker-distance',
} as const;

export const TRAVEL_ICONS = {drive: 'car', walk: 'walk', bike: 'bike'} as const;
