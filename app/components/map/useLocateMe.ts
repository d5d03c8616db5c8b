import {useCallback, useEffect, useState, type RefObject} from 'react';
import type {LocationResult} from '../../services/device/Device';
import type {MapHandle, Viewport} from '../../services/device/MapView';
import {useDevice} from '../../services/device/useDevice';
import {streetAround} from './framing';

export type LocationStatus = LocationResult['status'] | 'unknown';

const OVERVIEW_ZOOM = 8;

/** Centres the map on the user at launch, unless they are elsewhere by then, and on demand. */
export const useLocateMe = (
  map: RefObject<MapHandle | null>,
  viewport: RefObject<Viewport | null>,
) => {
  const {location} = useDevice();
  const [status, setStatus] = useState<LocationStatus>('unknown');

  const locate = useCallback(
    async (staysPut?: () => boolean) => {
      const result = await location.locate();
      setStatus(result.status);
      if (result.status === 'found' && !staysPut?.()) {
        map.current?.show(streetAround(result.point));
      }
      return result.status;
    },
    [location, map],
  );

  useEffect(() => {
    locate(() => (viewport.current?.zoom ?? 0) > OVERVIEW_ZOOM);
  }, [locate, viewport]);

  const handleLocate = async () => {
    // The phone asks only once; after that, only its settings can allow it.
    if ((await locate()) === 'denied') {
      location.openSettings();
    }
  };

  return {status, handleLocate};
};
