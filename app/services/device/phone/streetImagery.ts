import type {StreetImagery} from '../Device';
import {appleLookAroundUrl, googleStreetViewUrl} from '../streetViewLinks';
import type {Spec} from './specs/NativeLopinImagery';

const TIMEOUT_MS = 4000;

type System = {OS: string; Version: string | number};

/** Apple Maps reads Look Around links from iOS 18.4 on. */
const opensLookAround = ({OS, Version}: System) => {
  const [major = 0, minor = 0] = String(Version).split('.').map(Number);
  return OS === 'ios' && (major > 18 || (major === 18 && minor >= 4));
};

export const createStreetImagery = (
  native: Spec,
  system: System,
): StreetImagery => ({
  coverageAt: ({lat, lon}) =>
    native.hasImagery(lat, lon, TIMEOUT_MS).then(
      hasImagery => (hasImagery ? 'available' : 'none'),
      () => 'unknown',
    ),
  linkTo: (point, coverage) =>
    coverage === 'available' && opensLookAround(system)
      ? appleLookAroundUrl(point)
      : googleStreetViewUrl(point),
});
