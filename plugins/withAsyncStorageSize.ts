import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises the size limit of Android's AsyncStorage database from 6 MB to `sizeInMb`. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMb: number }> = (config, { sizeInMb }) =>
  withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        item => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMb) },
    ];
    return gradleConfig;
  });

export default withAsyncStorageSize;
