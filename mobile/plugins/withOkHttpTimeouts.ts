import { CodeGenerator, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

/** Applies to each IP address, so two unreachable ones fit in the API client's 15 s timeout. */
const CONNECT_TIMEOUT_SECONDS = 5;
/** Also the deadline of each pong, which can queue behind an upload on a slow network. */
const PING_INTERVAL_SECONDS = 20;

const PROVIDER_CLASS = 'com.facebook.react.modules.network.OkHttpClientProvider';
const SECONDS_UNIT = 'java.util.concurrent.TimeUnit.SECONDS';

// Two OkHttp caches must not share a directory, so the factory returns one client.
const FACTORY_SOURCE = `    val okHttpClient by lazy {
      ${PROVIDER_CLASS}.createClientBuilder(this)
        .connectTimeout(${CONNECT_TIMEOUT_SECONDS}, ${SECONDS_UNIT})
        .pingInterval(${PING_INTERVAL_SECONDS}, ${SECONDS_UNIT})
        .build()
    }
    ${PROVIDER_CLASS}.setOkHttpClientFactory { okHttpClient }`;

/**
 * React Native's OkHttp client has no connect timeout, so a network that drops IPv6 packets never
 * falls back to IPv4. Without pings, it keeps reusing a dead HTTP/2 connection.
 */
const withOkHttpTimeouts: ConfigPlugin = (config) =>
  withMainApplication(config, (applicationConfig) => {
    applicationConfig.modResults.contents = CodeGenerator.mergeContents({
      src: applicationConfig.modResults.contents,
      newSrc: FACTORY_SOURCE,
      tag: 'okhttp-timeouts',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return applicationConfig;
  });

export default withOkHttpTimeouts;
