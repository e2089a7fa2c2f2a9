import { MAX_DEVICE_NAME_LENGTH } from '@rackmates/core/models/auth';
import { Platform } from 'react-native';

/** "iPhone, iOS 18.2", "Pixel 8, Android 15". The name that the owner gave the device stays private. */
export function getDeviceName(): string {
  switch (Platform.OS) {
    case 'ios':
      return `${Platform.isPad ? 'iPad' : 'iPhone'}, iOS ${Platform.Version}`;
    case 'android': {
      const { Model, Release } = Platform.constants;
      return `${Model}, Android ${Release}`.slice(0, MAX_DEVICE_NAME_LENGTH);
    }
    default:
      return 'Web browser';
  }
}
