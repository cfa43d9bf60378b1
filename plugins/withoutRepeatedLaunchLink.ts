import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = 'super.onCreate(null)';
const CLEAR_LINK =
  'if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null';

/** Android restores an activity with its original intent, which would open that link again. */
const withoutRepeatedLaunchLink: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain ${ANCHOR}.`);
    if (!contents.includes(CLEAR_LINK))
      mod.modResults.contents = contents.replace(ANCHOR, `${CLEAR_LINK}\n    ${ANCHOR}`);
    return mod;
  });

export default withoutRepeatedLaunchLink;
