import type { ConfigPlugin } from 'expo/config-plugins';

/** The server's pages that open in the app. Its association file lists the same paths for iOS. */
const ANDROID_PATHS = [{ pathPrefix: '/invite/' }, { path: '/sign-in-link' }];

/** Registers universal links and App Links for the host of `EXPO_PUBLIC_API_URL`. Both require https. */
const withServerLinks: ConfigPlugin = (config) => {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl?.startsWith('https://')) return config;
  const { hostname } = new URL(serverUrl);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: ANDROID_PATHS.map((path) => ({ scheme: 'https', host: hostname, ...path })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};

export default withServerLinks;
