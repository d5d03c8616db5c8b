import {createAtlasFile, openForReading} from './database';
import {createEnergyLookup} from './energy';
import type {Placement} from './load/certificates';
import {createLoading} from './loading';
import {createLookups} from './lookups';
import {FRANCE} from './parts';
import {createReader} from './reader';
import {startLoader, type LoaderOptions} from './startLoader';

/** The local store of open data, which loads each municipality when it is first needed. */
export const openAtlas = (options: LoaderOptions) => {
  createAtlasFile(options.stateDir);
  const reader = createReader(openForReading(options.stateDir));
  const loader = startLoader(options);
  const {stopRetrying, ...loading} = createLoading(options, reader, loader);
  loading.request(FRANCE, 'boundaries', 'background');

  return {
    ...reader,
    ...loading,
    ...createLookups(reader, loading),
    energyOf: createEnergyLookup(options.clock, reader, loading, loader),

    /** Stores the geocoder's definite answers for certificates with no plot. They outlive reloads. */
    placeCertificates: (communeCode: string, placements: Placement[]) =>
      loader.run('placeCertificates', communeCode, 'area', placements),

    close: async () => {
      stopRetrying();
      // The writer goes last: only it can fold the write-ahead log into the file.
      reader.db.close();
      await loader.close();
    },
  };
};

export type Atlas = ReturnType<typeof openAtlas>;
