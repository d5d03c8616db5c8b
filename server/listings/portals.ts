type Portal = {host: RegExp; paths: RegExp[]};

/** What each placeholder of a path stands for. Named groups become clues. */
const PARTS: Record<string, string> = {
  type: '(?<type>[a-z-]+?)',
  kind: '(?<type>[a-z]+)',
  town: '(?<town>[a-z0-9-]+?)',
  dept: '(?<department>\\d{2,3}|2[ab])',
  // A postcode or a municipality code: some sites write either.
  code: '(?<code>\\d[\\dab]\\d{3})',
  area: '(?<area>\\d+)',
  n: '\\d+',
  any: '[^/]+',
};

const portal = (host: string, ...paths: string[]): Portal => ({
  host: new RegExp(
    `^(www\\.)?${host.replaceAll('.', '\\.').replace('*', '[a-z0-9-]+')}$`,
  ),
  paths: paths.map(path => {
    const pattern = path
      .replaceAll('.', '\\.')
      .replace(/<(\w+)>/g, (_, part: string) => PARTS[part]!);
    return new RegExp(`^${pattern}/?$`);
  }),
});

/** The only hosts and paths that the server ever fetches: listing pages. */
export const PORTALS: Portal[] = [
  portal(
    'leboncoin.fr',
    '/ad/ventes_immobilieres/<n>',
    '/(vi|ventes_immobilieres)/<n>.htm',
  ),
  portal(
    'seloger.com',
    '/annonce/achat/<any>/<any>/<town>-<code>/<any>',
    '/annonces/achat/<type>/<town>-<dept>(/<any>)?/<n>.htm',
    '/<any>/detail.htm',
    '/wl-cdp/<any>',
  ),
  portal('bellesdemeures.com', '/<any>/detail.htm'),
  portal(
    'bienici.com',
    '/annonce/vente/<town>/<type>(/<n>pieces?)?/<any>',
    '/annonce/<any>',
  ),
  portal('pap.fr', '/annonces/<kind>-<town>(-<code>)?-r<n>'),
  portal(
    'logic-immo.com',
    '/detail-annonce/vente/<any>/<any>/<town>-<code>/<any>',
    '/detail-vente-<any>.htm',
    '/wl-cdp/<any>',
  ),
  portal('immobilier.lefigaro.fr', '/annonces/annonce-<any>.html'),
  portal('paruvendu.fr', '/immobilier/vente/<type>/<n>[a-z0-9]*'),
  portal(
    'ouestfrance-immo.com',
    '/immobilier/vente/<type>/<town>-<dept>-<code>/<any>.htm',
  ),
  portal('orpi.com', '/annonce-vente-<kind>(-t<n>)?-<town>-<code>-<any>'),
  portal('century21.fr', '/trouver_logement/detail/<any>'),
  portal(
    'laforet.com',
    '/agence-immobiliere/<any>/acheter/<town>/<kind>(-<n>-pieces?)?-<n>',
  ),
  portal(
    '*.guy-hoquet.com',
    '/achat-vente/<kind>(-<n>-pieces?)?-<town>-<code>-<any>',
  ),
  portal(
    'iadfrance.fr',
    '/annonce/<type>-vente(-<n>-pieces?)?-<town>-<area>m2/r<n>',
  ),
  portal('safti.fr', '/annonces/achat/<type>/<town>-<code>/<any>'),
  portal('fr.foncia.com', '/achat/<town>-<code>/<type>/<any>.htm'),
  portal('citya.com', '/annonces/vente/<type>/<town>-<code>/<any>'),
];
