import {certificateUrl} from '@lopin/domain/links';
import type {PlanningZone} from '@lopin/domain/planning';
import type {Plot} from '@lopin/domain/plot';
import type {Atlas} from '../atlas/openAtlas';
import {
  editionOf,
  retrievedAt,
  statusOfList,
  type Reader,
  type Reading,
} from './reading';
import {untilAborted} from './waiting';

const dateOf = (part: {editionDate: string | null; loadedAt: number}) =>
  part.editionDate ? editionOf(part.editionDate) : retrievedAt(part.loadedAt);

const nationalRules = (plotRef: string): PlanningZone => ({
  plotRef,
  zoneCode: 'RNU',
  zoneType: null,
  sourceType: null,
  description: null,
  share: 1,
  documentType: 'RNU',
  documentDate: null,
  regulationUrl: null,
});

export const identityOf = (plot: Plot): Reading<'identity'> => ({
  status: 'ok',
  data: plot,
  ...editionOf(plot.editionDate),
});

export const atlasReaders = (atlas: Atlas) => {
  const identity: Reader<'identity'> = async (plot, signal) => {
    await untilAborted(atlas.whenReady(plot.communeCode, 'addresses'), signal);
    return identityOf(
      plot.addresses ? plot : (atlas.plot(plot.cadastralRef) ?? plot),
    );
  };

  const energy: Reader<'energy'> = async (plot, signal) => {
    const {items, ...part} = await untilAborted(atlas.energyOf(plot), signal);
    return {
      status: statusOfList(items),
      data: {items},
      url: items.length === 1 ? certificateUrl(items[0]!.id) : null,
      ...dateOf(part),
    };
  };

  const planning: Reader<'planning'> = async (plot, signal) => {
    const {
      items: zones,
      isRnu,
      loadedAt,
    } = await untilAborted(atlas.planningOf(plot), signal);
    const items =
      isRnu && zones.length === 0 ? [nationalRules(plot.cadastralRef)] : zones;
    return {
      status: statusOfList(items),
      data: {items},
      reason: items.length === 0 ? 'planNotPublished' : undefined,
      ...dateOf({editionDate: items[0]?.documentDate ?? null, loadedAt}),
    };
  };

  return {identity, energy, planning};
};
