import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Look Around on iOS, Street View on Android. */
export interface Spec extends TurboModule {
  /** Rejects when the platform cannot tell, or has not within `timeoutMs`. */
  hasImagery(
    latitude: number,
    longitude: number,
    timeoutMs: number,
  ): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LopinImagery');
