import { ANDROID_HELP_MESSAGES } from '../../locales/androidHelpMessages';
import { IOS_HELP_MESSAGES } from '../../locales/iosHelpMessages';
import ActionButtonIllustration from '../illustrations/ActionButtonIllustration';
import AppShortcutIllustration from '../illustrations/AppShortcutIllustration';
import BackTapIllustration from '../illustrations/BackTapIllustration';
import LockScreenIllustration from '../illustrations/LockScreenIllustration';
import QuickSettingsIllustration from '../illustrations/QuickSettingsIllustration';
import VoiceIllustration from '../illustrations/VoiceIllustration';

const WIDGETS_TOPIC = {
  topicKey: 'widgets',
  iconName: 'widgets-outline',
  Illustration: LockScreenIllustration,
};
const BACK_TAP_TOPIC = {
  topicKey: 'backTap',
  iconName: 'gesture-double-tap',
  Illustration: BackTapIllustration,
};

/** The help topics of each platform in menu order. `messageTable` has their texts by `topicKey`. */
export const HELP_BY_PLATFORM = {
  ios: {
    messageTable: IOS_HELP_MESSAGES,
    topics: [
      WIDGETS_TOPIC,
      {
        topicKey: 'actionButton',
        iconName: 'gesture-tap-button',
        Illustration: ActionButtonIllustration,
      },
      BACK_TAP_TOPIC,
      { topicKey: 'siri', iconName: 'microphone-outline', Illustration: VoiceIllustration },
    ],
  },
  android: {
    messageTable: ANDROID_HELP_MESSAGES,
    topics: [
      WIDGETS_TOPIC,
      {
        topicKey: 'quickSettings',
        iconName: 'tune-variant',
        Illustration: QuickSettingsIllustration,
      },
      {
        topicKey: 'appShortcut',
        iconName: 'lightning-bolt-outline',
        Illustration: AppShortcutIllustration,
      },
      BACK_TAP_TOPIC,
    ],
  },
};
