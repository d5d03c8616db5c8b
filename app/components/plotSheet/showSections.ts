import {registryMapUrl} from '@lopin/domain/links';
import type {Plot} from '@lopin/domain/plot';
import {buildSections, SECTION_CREDITS} from '@lopin/domain/sectionState';
import {
  isProSection,
  type Section,
  type Sections,
  type SectionStatus,
} from '@lopin/domain/sheet';

const allIn = (status: SectionStatus) =>
  buildSections(name => ({
    status,
    source: {...SECTION_CREDITS[name], date: null, dateKind: 'retrieved'},
    data: null,
  }));

const LOADING = allIn('loading');
const UNAVAILABLE = allIn('unavailable');
const LOCKED = allIn('locked');

const identityOf = (plot: Plot): Section<'identity'> => ({
  status: 'ok',
  source: {
    name: SECTION_CREDITS.identity.name,
    url: registryMapUrl(plot),
    date: plot.editionDate,
    dateKind: 'edition',
  },
  data: plot,
});

type Moment = {isPro: boolean; isCutOff: boolean; hasAnswer: boolean};

/** The sections as the screen shows them, from what is known so far. */
export const showSections = (
  plot: Plot,
  known: Sections | undefined,
  {isPro, isCutOff, hasAnswer}: Moment,
) =>
  buildSections(name => {
    if (name === 'identity') {
      return identityOf(plot);
    }
    if (isProSection(name) && !isPro) {
      return LOCKED[name];
    }
    const section = (known ?? LOADING)[name];
    // A lock that was stored before the purchase must not ask for another.
    const isOldLock = section.status === 'locked' && (isCutOff || !hasAnswer);
    if (section.status === 'loading' || isOldLock) {
      return (isCutOff ? UNAVAILABLE : LOADING)[name];
    }
    return section;
  });
