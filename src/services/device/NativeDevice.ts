import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  // Codegen cannot resolve an imported type, so this repeats `DeviceInfo`.
  getInfo(): {
    appVersion: string;
    osVersion: string;
    firstWeekday: number;
    uses24HourClock: boolean;
  };
}

export default TurboModuleRegistry.getEnforcing<Spec>('TilmorrowDevice');
