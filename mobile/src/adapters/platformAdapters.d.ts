import type { AppServices } from '../services/appServices';

/** Each platform has its own module, so that a bundle holds no library of the other. */
export declare const platformAdapters: Pick<
  AppServices,
  'healthStore' | 'textRecognizer' | 'watchGateway'
>;
