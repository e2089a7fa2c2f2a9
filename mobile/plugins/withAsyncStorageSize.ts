import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB limit, which months of logging without a network could reach. */
const withAsyncStorageSize: ConfigPlugin<number> = (config, sizeMb) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ];
    return gradleConfig;
  });

export default withAsyncStorageSize;
