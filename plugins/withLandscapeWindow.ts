import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Without it, Android 16 ignores orientation locks from 600 dp up. It has no effect at target API 37. */
const RESIZABILITY_PROPERTY = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/** Unfolding can change `density`, and attaching a keyboard cover changes `navigation`. */
const HANDLED_CONFIG_CHANGES = ['density', 'navigation'];

/** Keeps the activity in landscape, and keeps it from restarting, which would end a stream. */
const withLandscapeWindow: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;

    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
    const configChanges = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [
      ...new Set([...configChanges, ...HANDLED_CONFIG_CHANGES]),
    ].join('|');
    // Plain `landscape` would start upside down on a tablet that is held the other way round.
    activity['android:screenOrientation'] = 'sensorLandscape';

    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest), {
      property: [{ $: { 'android:name': RESIZABILITY_PROPERTY, 'android:value': 'true' } }],
    });
    return manifestConfig;
  });

export default withLandscapeWindow;
