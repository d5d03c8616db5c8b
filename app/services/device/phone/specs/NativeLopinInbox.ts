import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeInboxItem = {
  /** Milliseconds since 1970. */
  receivedAt: number;
  /** A `lopin://` link. The other fields are a share's. */
  link?: string;
  url?: string;
  text?: string;
  html?: string;
};

/** Links and shares wait in native code until JavaScript takes them. */
export interface Spec extends TurboModule {
  /** Empties the inbox. */
  take(): Promise<NativeInboxItem[]>;
  readonly onArrival: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LopinInbox');
