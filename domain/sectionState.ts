import {CREDITS} from './credits';
import {
  SECTION_NAMES,
  type Section,
  type SectionName,
  type Sections,
} from './sheet';

export const SECTION_CREDITS = {
  identity: CREDITS.registry,
  sales: CREDITS.sales,
  energy: CREDITS.energy,
  risks: CREDITS.risks,
  noise: CREDITS.noise,
  planning: CREDITS.planning,
  geohazard: CREDITS.risks,
  planningDetail: CREDITS.planning,
} satisfies Record<SectionName, unknown>;

/** `build` must return a section of the name that it is given. */
export const buildSections = (build: (name: SectionName) => Section) =>
  Object.fromEntries(
    SECTION_NAMES.map(name => [name, build(name)]),
  ) as Sections;

/** Some of the section's calls failed, and it holds what the others gave. */
export const isPartial = ({data}: Section) =>
  data !== null &&
  (('failed' in data && data.failed.length > 0) ||
    ('addresses' in data && data.addresses === null) ||
    ('isMunicipalityOnly' in data && data.isMunicipalityOnly));

export const isAnswered = ({status}: Section) =>
  status === 'ok' || status === 'empty' || status === 'notCovered';

/** Of the empty sections only sales has more to say: its period, and prices nearby. */
export const showsData = ({status, data}: Section) =>
  data !== null && (status === 'ok' || 'neighbourhood' in data);
