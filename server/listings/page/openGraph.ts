import {toPin, type PageReader} from './embedded';

export const readOpenGraph: PageReader = $ => {
  const tags = new Map(
    $('meta')
      .toArray()
      .map(({attribs}) => [attribs.property ?? attribs.name, attribs.content]),
  );
  const coordinate = (name: string) =>
    tags.get(`place:location:${name}`) ?? tags.get(`og:${name}`);
  return {
    facts: {
      town: tags.get('og:locality'),
      postcode: tags.get('og:postal-code'),
      address: tags.get('og:street-address'),
      pin: toPin(coordinate('latitude'), coordinate('longitude'), null),
    },
    texts: [
      tags.get('og:title') ?? $('title').first().text(),
      tags.get('og:description') ?? tags.get('description'),
    ],
  };
};
