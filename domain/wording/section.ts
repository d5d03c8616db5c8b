import {FORMATS} from '../format';
import type {Language} from '../language';
import type {Section, SectionName, Source} from '../sheet';
import {present} from './parts';
import {SECTION_TEXT} from './text/sections';

export const wordSource = (source: Source, language: Language) => {
  const text = SECTION_TEXT[language];
  return {
    link: {label: text.source(source.name), url: source.url},
    date:
      source.date &&
      text.dated[source.dateKind](FORMATS[language].date(source.date)),
  };
};

/** For a source that answered with nothing; undefined for any other section. */
export const wordAbsence = (
  name: SectionName,
  {status, reason}: Section,
  language: Language,
) => {
  const text = SECTION_TEXT[language];
  const hints: Partial<Record<SectionName, string>> = text.whenEmpty;
  return status === 'empty' || status === 'notCovered'
    ? {
        title: text.noData,
        lines: present(reason ? text.reasons[reason] : hints[name]),
      }
    : undefined;
};
