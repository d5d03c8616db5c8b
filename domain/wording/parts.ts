// What the wording hands to the screen and to the report, which only lay it out.

/** How much attention a finding deserves. None of them means "safe". */
export type Concern = 'neutral' | 'warning' | 'danger';

export type Tag = {label: string; concern: Concern};
export type Link = {label: string; url: string};
export type Fact = {label: string; value: string; detail?: string};

export type Entry = {
  title: string;
  value?: string;
  tag?: Tag;
  lines: string[];
  link?: Link;
};

export type EntryGroup = {heading: string; entries: Entry[]; caveat?: string};

type Maybe<Value> = Value | null | undefined | false | 0 | '';

export const present = <Value>(...values: Maybe<Value>[]) =>
  values.filter((value): value is Value => Boolean(value));

export const joined = (...texts: Maybe<string>[]) =>
  present(...texts).join(' · ');

/** Sources pass on addresses typed by third parties, so only web ones become links. */
export const linkTo = (label: string, url: string | null): Link | undefined =>
  url && /^https?:\/\//i.test(url) ? {label, url} : undefined;
