import {createHash} from 'node:crypto';
import {planningFile, type PlanningLayers} from '../../sources/contextFiles';
import {ZONES, type Identity, type Municipality} from '../model';
import {feature, type Earth} from './earth';
import type {Folder} from './folder';

const APPROVED = '20220517';

/** What ties a feature to its municipality's local plan. */
export const inPlanOf = ({code}: Identity, index: number) => ({
  gid: Number(code) * 1000 + index,
  partition: `DU_${code}`,
  gpu_doc_id: createHash('md5').update(code).digest('hex'),
  nomfic: `${code}_reglement_${APPROVED}.pdf`,
});

/** A municipality without zones is under the national rules. */
export const appendZoning = async (
  folder: Folder,
  earth: Earth,
  town: Municipality,
) => {
  const outline = earth.multiPolygon([town.outline]);
  const isRnu = town.zones.length === 0;
  await folder.appendFeatures(planningFile('municipality'), [
    feature(outline, {
      insee: town.code,
      name: town.name.toUpperCase(),
      is_rnu: isRnu,
      is_deleted: false,
    } satisfies PlanningLayers['municipality']),
  ]);
  if (isRnu) {
    return;
  }
  const {gid, partition, gpu_doc_id} = inPlanOf(town, 0);
  await folder.appendFeatures(planningFile('document'), [
    feature(outline, {
      gid,
      partition,
      gpu_doc_id,
      name: `${town.code}_PLU_${APPROVED}`,
      du_type: 'PLU',
    } satisfies PlanningLayers['document']),
  ]);
  await folder.appendFeatures(
    planningFile('zone_urba'),
    town.zones.map(({code, rings}, index) =>
      feature(earth.multiPolygon(rings), {
        ...inPlanOf(town, index),
        libelle: code,
        libelong: ZONES[code].label,
        typezone: ZONES[code].type,
        datvalid: APPROVED,
      } satisfies PlanningLayers['zone_urba']),
    ),
  );
};
