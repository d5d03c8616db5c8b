import {buildSections, isAnswered, isPartial} from '@lopin/domain/sectionState';
import type {Section, Sheet} from '@lopin/domain/sheet';

const worth = (section: Section) =>
  isPartial(section) ? 0.5 : Number(isAnswered(section));

/** A fresh section wins unless it knows less. A lock always wins, and so erases Pro data. */
export const mergeSheets = (kept: Sheet | undefined, fresh: Sheet): Sheet => {
  if (!kept) {
    return fresh;
  }
  const sections = buildSections(name => {
    const [older, newer] = [kept.sections[name], fresh.sections[name]];
    return newer.status === 'locked' || worth(newer) >= worth(older)
      ? newer
      : older;
  });
  return {plot: sections.identity.data ?? fresh.plot, sections};
};
