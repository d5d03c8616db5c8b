import {
  SECTION_NAMES,
  type Section,
  type SectionName,
  type Sections,
  type Sheet,
} from '@lopin/domain/sheet';

/** `change` must return a section of the name that it is given. */
export const mapSections = (
  sections: Sections,
  change: (section: Section, name: SectionName) => Section,
) =>
  Object.fromEntries(
    SECTION_NAMES.map(name => [name, change(sections[name], name)]),
  ) as Sections;

const worth = ({status, data}: Section) => {
  if (['loading', 'unavailable', 'locked'].includes(status)) {
    return 0;
  }
  const isPartial =
    data !== null &&
    (('failed' in data && data.failed.length > 0) ||
      ('isMunicipalityOnly' in data && data.isMunicipalityOnly));
  return isPartial ? 1 : 2;
};

/** A fresh section wins unless it knows less. A lock always wins, and so erases Pro data. */
export const mergeSheets = (kept: Sheet | undefined, fresh: Sheet): Sheet =>
  kept
    ? {
        plot: {
          ...fresh.plot,
          addresses: fresh.plot.addresses ?? kept.plot.addresses,
        },
        sections: mapSections(fresh.sections, (section, name) =>
          section.status === 'locked' ||
          worth(section) >= worth(kept.sections[name])
            ? section
            : kept.sections[name],
        ),
      }
    : fresh;
