import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  publishSnapshot(snapshotJson: string): Promise<void>;
  publishCounters(countersJson: string): Promise<void>;
  setApiKey(apiKey: string): Promise<void>;
  countPendingChanges(): Promise<number>;
  clearWidgetData(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetBridge');
