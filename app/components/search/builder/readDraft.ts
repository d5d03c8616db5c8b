import {
  faultsOfSearch,
  type SearchFaultCode,
  type SearchField,
  type SearchRequest,
} from '@lopin/domain/search';
import {readTypedNumber} from '@lopin/domain/typedNumber';
import type {SearchDraft, TypedField} from '../../../redux/searchDraftSlice';

export const TYPED_FIELDS = {
  minutes: {field: 'minutes', unit: 'min'},
  distanceKm: {field: 'distanceKm', unit: 'km'},
  areaMin: {field: 'filters.areaMin', unit: 'm²'},
  areaMax: {field: 'filters.areaMax', unit: 'm²'},
  unbuiltAreaMin: {field: 'filters.unbuiltAreaMin', unit: 'm²'},
} as const satisfies Record<TypedField, {field: SearchField; unit: string}>;

type Faults = Partial<
  Record<SearchField, SearchFaultCode | 'notANumber' | 'ambiguous'>
>;

/** The request that a form stands for, and what is wrong with its fields. */
export const readDraft = (draft: SearchDraft) => {
  const {areaMode, municipalities, origin, travelMode, typed, ...chosen} =
    draft;
  const faults: Faults = {};

  const numberIn = (name: TypedField) => {
    const {field, unit} = TYPED_FIELDS[name];
    const {value, fault} = readTypedNumber(typed[name], unit);
    if (fault && fault !== 'empty') {
      faults[field] = fault;
    }
    return value;
  };

  const reach = areaMode === 'isochrone' ? 'minutes' : 'distanceKm';
  const request: SearchRequest = {
    areaMode,
    ...(areaMode === 'municipalities'
      ? {
          communeCodes: municipalities.map(({code}) => code),
          labels: Object.fromEntries(
            municipalities.map(({code, name}) => [code, name]),
          ),
        }
      : {
          origin: origin?.point,
          travelMode,
          [reach]: numberIn(reach),
          labels: origin?.kind === 'place' ? {origin: origin.label} : undefined,
        }),
    filters: {
      ...chosen,
      areaMin: numberIn('areaMin'),
      areaMax: numberIn('areaMax'),
      unbuiltAreaMin: numberIn('unbuiltAreaMin'),
    },
  };
  for (const {field, code} of faultsOfSearch(request)) {
    faults[field] ??= code;
  }
  return {request, faults};
};

// Two decimals, since three would read as a group of thousands.
const asTyped = (value?: number | null) =>
  value == null ? '' : String(Number(value.toFixed(2)));

/** The form that `readDraft` reads as this request. */
export const draftOf = (request: SearchRequest): SearchDraft => {
  const {areaMin, areaMax, unbuiltAreaMin, ...chosen} = request.filters;
  const {areaMode, communeCodes, origin: point, labels} = request;
  const label = labels?.origin;
  return {
    ...chosen,
    areaMode,
    municipalities: (communeCodes ?? []).map(code => ({
      code,
      name: labels?.[code] ?? code,
    })),
    origin: point
      ? {point, ...(label ? {kind: 'place', label} : {kind: 'point'})}
      : null,
    travelMode: request.travelMode ?? 'drive',
    typed: {
      minutes: asTyped(request.minutes),
      distanceKm: asTyped(request.distanceKm),
      areaMin: asTyped(areaMin),
      areaMax: asTyped(areaMax),
      unbuiltAreaMin: asTyped(unbuiltAreaMin),
    },
  };
};
