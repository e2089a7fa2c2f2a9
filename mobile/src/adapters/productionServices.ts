import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../services/appServices';
import { createServerConnection } from '../services/serverConnection';
import { documentFileStore } from './documentFileStore';
import { expoLocalNotifications } from './expoLocalNotifications';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { netInfoNetworkMonitor } from './netInfoNetworkMonitor';
import { platformAdapters } from './platformAdapters';
import { secureTokenStore } from './secureTokenStore';
import { createSocketPushGateway } from './socketPushGateway';
import { systemShareGateway } from './systemShareGateway';

export function createProductionServices(serverUrl: string | undefined): AppServices {
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  const connection = createServerConnection(serverUrl.replace(/\/$/, ''));
  return {
    ...connection,
    ...platformAdapters,
    clock: { now: () => Date.now() },
    generateId: randomUUID,
    keyValueStorage: AsyncStorage,
    tokenStore: secureTokenStore,
    networkMonitor: netInfoNetworkMonitor,
    fileStore: documentFileStore,
    shareGateway: systemShareGateway,
    textRecognizer: mlKitTextRecognizer,
    localNotifications: expoLocalNotifications,
    pushGateway: createSocketPushGateway(connection.socketClient),
  };
}
