import {boundariesProvider} from './core/boundariesProvider';
import {certificatesProvider} from './core/certificatesProvider';
import {addressesProvider, cadastreProvider} from './core/fileProviders';
import {geocoderProvider} from './core/geocoderProvider';
import {salesApiProvider, salesFilesProvider} from './core/salesProviders';
import type {Providers} from './startSources';

export const coreProviders = (dataDir: string): Providers => ({
  boundaries: boundariesProvider(dataDir),
  cadastre: cadastreProvider(dataDir),
  addresses: addressesProvider(dataDir),
  geocoder: geocoderProvider(dataDir),
  salesFiles: salesFilesProvider(dataDir),
  salesApi: salesApiProvider(dataDir),
  certificates: certificatesProvider(dataDir),
});
