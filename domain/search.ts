export type SearchRequest = {areaMode: string};
