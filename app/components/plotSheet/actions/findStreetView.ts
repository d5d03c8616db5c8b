import type {Plot} from '@lopin/domain/plot';
import {present} from '@lopin/domain/wording/parts';
import type {StreetImagery} from '../../../services/device/Device';

type StreetView = {url: string} | {url: null; otherViewerUrl?: string};

/** Tries the plot's centre, then its address: a large plot's centre is far from any road. */
export const findStreetView = async (
  {centroid, addresses}: Plot,
  {coverageAt, linkTo}: StreetImagery,
): Promise<StreetView> => {
  const door = addresses?.[0]?.point;
  for (const point of present(centroid, door)) {
    const coverage = await coverageAt(point).catch(() => 'unknown' as const);
    if (coverage !== 'none') {
      return {url: linkTo(point, coverage)};
    }
  }
  // An iPhone has asked Apple, and Google may have been down this street.
  const point = door ?? centroid;
  const otherViewerUrl = linkTo(point, 'unknown');
  return otherViewerUrl === linkTo(point, 'available')
    ? {url: null}
    : {url: null, otherViewerUrl};
};
