import type {RULES_EN} from './planningRules.en';

const PIPELINE = [
  'Canalisation',
  'Constructions et fouilles sont limitées près d’une conduite de gaz, d’hydrocarbures ou de produits chimiques.',
];
const TELECOMS = [
  'Radio et télécommunications',
  'Hauteurs ou travaux peuvent être limités pour protéger les transmissions ou les câbles.',
];
const AVIATION = [
  'Servitude aéronautique',
  'Les hauteurs peuvent être limitées, ou un balisage imposé, pour dégager les trajectoires.',
];

export const RULES_FR: typeof RULES_EN = {
  prescription: {
    '01': [
      'Espace boisé classé',
      'Le défrichement est interdit et les coupes sont contrôlées.',
    ],
    '02': [
      'Constructibilité limitée',
      'Un risque ou la protection de l’environnement limite les constructions.',
    ],
    '03': [
      'Règle de démolition ou de reconstruction',
      'Une règle particulière s’applique pour démolir ou reconstruire.',
    ],
    '05': [
      'Emplacement réservé',
      'Du terrain est réservé à un projet public, comme une voie ou un équipement.',
    ],
    '07': [
      'Patrimoine ou paysage protégé',
      'Toute modification de l’élément protégé est contrôlée.',
    ],
    '08': [
      'Terrain non bâti protégé',
      'Ce terrain doit rester cultivé ou non bâti.',
    ],
    '15': [
      'Règle d’implantation',
      'Le plan fixe où les bâtiments peuvent se placer sur la parcelle.',
    ],
    '17': [
      'Mixité sociale',
      'Un programme de logements peut devoir comprendre une part de logements sociaux.',
    ],
    '18': [
      'Orientations d’aménagement (OAP)',
      'Un projet doit être compatible avec les orientations du secteur.',
    ],
    '22': [
      'Commerces protégés',
      'La transformation des commerces est limitée.',
    ],
    '23': [
      'Taille minimale des logements',
      'Un programme doit comprendre des logements d’une taille minimale.',
    ],
    '24': [
      'Chemin à conserver ou à créer',
      'Un chemin ou une voie doit être conservé ou ouvert.',
    ],
    '25': [
      'Continuité écologique',
      'Les travaux doivent préserver les milieux et le passage de la faune.',
    ],
    '31': [
      'Espace remarquable du littoral',
      'On ne peut presque rien construire sur ce littoral protégé.',
    ],
    '38': [
      'Règle d’emprise au sol',
      'Le plan fixe la surface que les bâtiments peuvent couvrir.',
    ],
    '39': ['Règle de hauteur', 'Le plan fixe la hauteur des bâtiments.'],
    '41': [
      'Règle d’aspect extérieur',
      'Le plan encadre l’aspect des façades, toitures ou clôtures.',
    ],
    '42': [
      'Coefficient de biotope',
      'Une part de la parcelle doit rester plantée ou perméable.',
    ],
    '44': [
      'Règle de stationnement',
      'Le plan fixe le stationnement à prévoir dans un projet.',
    ],
  },
  easement: {
    ac1: [
      'Monument historique ou ses abords',
      'Les travaux extérieurs passent en général par l’architecte des Bâtiments de France.',
    ],
    ac2: [
      'Site inscrit ou classé',
      'Les travaux qui modifient l’aspect du site sont contrôlés.',
    ],
    ac4: [
      'Site patrimonial remarquable',
      'Les travaux suivent des règles patrimoniales et passent par l’architecte des Bâtiments de France.',
    ],
    as1: [
      'Captage d’eau',
      'Les activités qui pourraient polluer l’eau potable sont limitées.',
    ],
    i1: PIPELINE,
    i3: PIPELINE,
    i4: [
      'Ligne électrique',
      'L’exploitant a un droit de passage et d’élagage près de la ligne.',
    ],
    int1: [
      'Voisinage d’un cimetière',
      'Construire ou creuser un puits peut demander une autorisation particulière.',
    ],
    pm1: [
      'Plan de prévention des risques naturels',
      'Ce plan peut interdire de construire ou imposer des conditions.',
    ],
    pm3: [
      'Plan de prévention des risques technologiques',
      'Les constructions sont limitées autour d’un site industriel dangereux.',
    ],
    pt1: TELECOMS,
    pt2: TELECOMS,
    pt3: TELECOMS,
    t1: [
      'Voie ferrée',
      'Constructions, fouilles et plantations sont limitées le long de la voie.',
    ],
    t4: AVIATION,
    t5: AVIATION,
    t7: AVIATION,
  },
  notice: {
    '02': [
      'Zone d’aménagement concerté (ZAC)',
      'Une collectivité organise l’aménagement de ce secteur.',
    ],
    '03': [
      'Préemption en espace naturel sensible',
      'Lors d’une vente, une collectivité peut acheter à la place de l’acquéreur.',
    ],
    '04': [
      'Droit de préemption urbain',
      'Lors d’une vente, la collectivité peut acheter à la place de l’acquéreur.',
    ],
    '04-01': [
      'Droit de préemption urbain renforcé',
      'Lors d’une vente, la collectivité peut acheter à la place de l’acquéreur, même un lot de copropriété.',
    ],
    '05': [
      'Zone d’aménagement différé (ZAD)',
      'Lors d’une vente, une collectivité peut acheter à la place de l’acquéreur en vue d’un projet.',
    ],
    '11': [
      'Division contrôlée',
      'Diviser la parcelle demande une déclaration préalable.',
    ],
    '12': [
      'Sursis à statuer',
      'Un permis peut être mis en attente pendant l’étude d’un projet public.',
    ],
    '14': [
      'Bruit routier ou ferroviaire',
      'Les logements neufs demandent une isolation acoustique renforcée.',
    ],
    '16': [
      'Archéologie',
      'Un diagnostic peut être prescrit avant les travaux.',
    ],
    '17': [
      'Plomb',
      'Les bâtiments anciens du secteur peuvent contenir du plomb.',
    ],
    '19': [
      'Assainissement',
      'Des règles locales s’appliquent à l’eau et aux eaux usées.',
    ],
    '21': [
      'Projet de plan de prévention',
      'Un plan de prévention des risques est en préparation et peut déjà s’appliquer.',
    ],
    '27': [
      'Plan d’exposition au bruit',
      'Les logements sont limités ou doivent être insonorisés.',
    ],
    '32': [
      'Secteur de taxe d’aménagement',
      'Les constructions peuvent être taxées à un taux propre au secteur.',
    ],
    '38': [
      'Sols pollués',
      'Une étude de sols peut être exigée avant de construire.',
    ],
    '98': [
      'Plan partiellement annulé',
      'Un tribunal a annulé une partie du plan. Demandez en mairie quelles règles s’appliquent.',
    ],
  },
};
