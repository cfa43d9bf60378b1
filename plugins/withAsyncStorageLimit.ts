import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises the size limit of AsyncStorage's Android database, which is 6 MB by default. */
const withAsyncStorageLimit: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return mod;
  });

export default withAsyncStorageLimit;
