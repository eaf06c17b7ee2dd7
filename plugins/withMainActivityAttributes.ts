import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Rotation, split screen and unfolding. Android recreates the activity for any not declared. */
const WINDOW_CONFIG_CHANGES = [
  'orientation',
  'screenSize',
  'smallestScreenSize',
  'screenLayout',
  'density',
];

/** Keeps the main activity alive across window changes and during a Play purchase. */
const withMainActivityAttributes: ConfigPlugin = config =>
  withAndroidManifest(config, manifestConfig => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    const configChanges = new Set([...declaredChanges, ...WINDOW_CONFIG_CHANGES]);

    attributes['android:configChanges'] = [...configChanges].join('|');
    // The default, singleTask, can cancel a purchase when the buyer switches to a banking app.
    attributes['android:launchMode'] = 'singleTop';
    return manifestConfig;
  });

export default withMainActivityAttributes;
