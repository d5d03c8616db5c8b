import {georisquesProvider} from './context/georisquesProvider';
import {noiseProvider} from './context/noiseProvider';
import {planningProvider} from './context/planningProvider';
import {openRiskData} from './context/riskData';
import {riskMapsProvider} from './context/riskMapsProvider';
import type {Providers} from './startSources';

export const contextProviders = (dataDir: string): Providers => {
  const risks = openRiskData(dataDir);
  return {
    georisques: georisquesProvider(risks),
    riskMaps: riskMapsProvider(risks),
    planning: planningProvider(dataDir),
    noise: noiseProvider(dataDir),
  };
};
