import type {Ring} from '@lopin/domain/geo';
import {
  planningFile,
  type Geometry,
  type PlanningLayers,
} from '../../sources/contextFiles';
import {feature, type Earth} from '../files/earth';
import type {Folder} from '../files/folder';
import {inPlanOf} from '../files/zoning';
import {merge, ribbon, within} from '../layout/clip';
import {distance, ellipse} from '../layout/plane';
import {ZONES} from '../model';
import type {Town} from './buildTown';
import {floodPlain} from './hazards';
import {nearest, type Stage} from './stageStops';

type Layer = keyof PlanningLayers;
type Rule<Name extends Layer> = [
  Geometry,
  Omit<PlanningLayers[Name], 'gid' | 'partition'>,
];

/** The prescriptions, easements and notices of the main municipality's plan. */
export const writePlanningRules = (
  folder: Folder,
  earth: Earth,
  {main}: Town,
  {plots, gardens}: Stage,
) => {
  const write = <Name extends Layer>(layer: Name, rules: Rule<Name>[]) =>
    folder.writeFeatures(
      planningFile(layer),
      rules.map(([geometry, rule], index) =>
        feature(geometry, {...inPlanOf(main, index), ...rule}),
      ),
    );
  const area = (ring: Ring) =>
    earth.multiPolygon(...within([ring], main.outline));
  const zoned = (...types: string[]) =>
    earth.multiPolygon(
      ...merge(
        main.zones
          .filter(({code}) => types.includes(ZONES[code].type))
          .flatMap(({rings}) => rings),
      ),
    );
  const woods = main.plots
    .filter(({use}) => use === 'wood')
    .map(({ring}) => ring);
  const church = nearest(main, main.centre, ({use}) => use === 'church').centre;
  const surroundingsM = 2 * Math.max(500, distance(church, plots.split.centre));

  return Promise.all([
    write('prescription_surf', [
      [
        earth.multiPolygon(...merge(woods)),
        {typepsc: '01', libelle: 'Espace boisé classé'},
      ],
      [area(gardens), {typepsc: '07', libelle: 'Jardins à préserver'}],
      [
        area(ribbon(plots.split.address!.street.line, 13)),
        {
          typepsc: '05',
          libelle: 'Emplacement réservé n° 4 : élargissement de la rue',
        },
      ],
    ]),
    write('prescription_pct', [
      [
        {type: 'Point', coordinates: earth.position(plots.split.centre)},
        {typepsc: '07', libelle: 'Arbre remarquable'},
      ],
    ]),
    write('assiette_sup_s', [
      [
        area(ellipse(church, [1, 0], surroundingsM, surroundingsM)),
        {
          suptype: 'ac1',
          nomsuplitt: `Église de ${main.name}`,
          typeass: 'Périmètre des abords',
          fichier: 'AC1_Eglise_19270618_act.pdf',
        },
      ],
      [
        area(floodPlain(125)),
        {
          suptype: 'pm1',
          nomsuplitt: 'PPR Inondation de la Lorelle',
          typeass: 'Enveloppe des zonages réglementaires',
          fichier: 'PM1_Lorelle_20150908_act.pdf',
        },
      ],
    ]),
    write('info_surf', [
      [
        zoned('U', 'AUc'),
        {typeinf: '04', libelle: 'Droit de préemption urbain'},
      ],
      [
        area(ellipse(church, [1, 0], 520, 480)),
        {
          typeinf: '16',
          libelle: 'Zone de présomption de prescription archéologique',
        },
      ],
    ]),
  ]);
};
