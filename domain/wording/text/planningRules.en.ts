const PIPELINE = [
  'Pipeline',
  'Building and digging are restricted near a gas, oil or chemical pipeline.',
];
const TELECOMS = [
  'Radio and telecoms',
  'Heights or works may be limited to protect transmissions or cables.',
];
const AVIATION = [
  'Aviation',
  'Heights may be limited, or beacons required, to keep flight paths clear.',
];

/** A name, then what it means for an owner, by national (CNIG) code. */
export const RULES_EN = {
  prescription: {
    '01': [
      'Protected woodland',
      'It cannot be cleared, and felling trees is controlled.',
    ],
    '02': [
      'Building restricted',
      'Building is limited because of a risk or to protect the environment.',
    ],
    '03': [
      'Demolition or rebuilding rule',
      'A special rule applies to demolishing or rebuilding.',
    ],
    '05': [
      'Reserved land',
      'Land is set aside for a public project, such as a road or a facility.',
    ],
    '07': [
      'Protected heritage or landscape',
      'Changes to the protected feature are controlled.',
    ],
    '08': [
      'Protected unbuilt land',
      'This land is to stay cultivated or unbuilt.',
    ],
    '15': [
      'Siting rule',
      'The plan sets where buildings may stand on the plot.',
    ],
    '17': [
      'Social housing mix',
      'Housing projects may have to include a share of social housing.',
    ],
    '18': [
      'Development guidelines (OAP)',
      'A project must fit the guidelines drawn up for this sector.',
    ],
    '22': ['Protected shops', 'Turning shops to other uses is restricted.'],
    '23': [
      'Minimum home size',
      'Housing projects must include homes of a minimum size.',
    ],
    '24': ['Path to keep or create', 'A path or road is to be kept or opened.'],
    '25': [
      'Ecological corridor',
      'Works must preserve habitats and the passage of wildlife.',
    ],
    '31': [
      'Remarkable coast',
      'Almost nothing may be built on this protected coast.',
    ],
    '38': [
      'Footprint rule',
      'The plan sets how much ground buildings may cover.',
    ],
    '39': ['Height rule', 'The plan sets how high buildings may be.'],
    '41': [
      'Appearance rule',
      'The plan sets how fronts, roofs or fences must look.',
    ],
    '42': [
      'Green ratio',
      'A share of the plot must stay planted or permeable.',
    ],
    '44': [
      'Parking rule',
      'The plan sets how much parking a project provides.',
    ],
  },
  easement: {
    ac1: [
      'Listed monument or its surroundings',
      'Outside works generally go before the state’s heritage architect.',
    ],
    ac2: [
      'Protected site',
      'Works that change the look of the site are controlled.',
    ],
    ac4: [
      'Heritage area',
      'Works follow heritage rules and go before the state’s heritage architect.',
    ],
    as1: [
      'Water catchment',
      'Activities that could pollute drinking water are restricted.',
    ],
    i1: PIPELINE,
    i3: PIPELINE,
    i4: [
      'Power line',
      'The operator has rights of access and pruning near the line.',
    ],
    int1: [
      'Near a cemetery',
      'Building or digging a well may need special permission.',
    ],
    pm1: [
      'Natural risk plan',
      'A risk prevention plan may forbid building or set conditions.',
    ],
    pm3: [
      'Technological risk plan',
      'Building is restricted around a hazardous industrial site.',
    ],
    pt1: TELECOMS,
    pt2: TELECOMS,
    pt3: TELECOMS,
    t1: [
      'Railway',
      'Building, digging and planting are restricted along the line.',
    ],
    t4: AVIATION,
    t5: AVIATION,
    t7: AVIATION,
  },
  notice: {
    '02': [
      'Development zone (ZAC)',
      'A public body organises the development of this area.',
    ],
    '03': [
      'Pre-emption in a sensitive natural area',
      'In a sale, a public body may buy in the buyer’s place.',
    ],
    '04': [
      'Urban pre-emption',
      'In a sale, the local authority may buy in the buyer’s place.',
    ],
    '04-01': [
      'Reinforced urban pre-emption',
      'In a sale, the local authority may buy in the buyer’s place, co-owned flats included.',
    ],
    '05': [
      'Deferred development zone (ZAD)',
      'In a sale, a public body may buy in the buyer’s place for a future project.',
    ],
    '11': [
      'Controlled division',
      'Dividing the plot needs a prior declaration.',
    ],
    '12': [
      'Decisions may be deferred',
      'A permit can be put on hold while a public project is studied.',
    ],
    '14': ['Road or rail noise', 'New homes need extra soundproofing.'],
    '16': ['Archaeology', 'A survey may be ordered before works.'],
    '17': ['Lead', 'Older buildings in this area may contain lead.'],
    '19': ['Sanitation', 'Local rules apply to water and waste water.'],
    '21': [
      'Draft risk plan',
      'A risk prevention plan is being drawn up, and may already apply.',
    ],
    '27': [
      'Aircraft noise plan',
      'Housing is restricted or must be soundproofed.',
    ],
    '32': [
      'Development tax sector',
      'New building may be taxed at this sector’s own rate.',
    ],
    '38': ['Polluted soil', 'A soil study may be required before building.'],
    '98': [
      'Plan partly annulled',
      'A court annulled part of the plan. Ask the town hall which rules apply.',
    ],
  },
};
