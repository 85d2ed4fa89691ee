import { StyleSheet, View } from 'react-native';

import Bubble from './Bubble';
import LockScreenClock from './LockScreenClock';
import PhoneFrame from './PhoneFrame';
import { useMessages } from '../../hooks/useMessages';
import { ILLUSTRATION_MESSAGES } from '../../locales/illustrationMessages';
import { STARTER_MESSAGES } from '../../locales/starterMessages';
import { VOICE_MESSAGES } from '../../locales/voiceMessages';

export default function VoiceIllustration() {
  const { siriPhrase } = useMessages(ILLUSTRATION_MESSAGES);
  const { oneTimeItemName } = useMessages(STARTER_MESSAGES);
  const { added } = useMessages(VOICE_MESSAGES);
  return (
    <View aria-hidden>
      <PhoneFrame>
        <LockScreenClock />
        <Bubble iconName="microphone" text={siriPhrase} style={styles.request} />
        <Bubble iconName="check-bold" text={added(oneTimeItemName)} isHighlighted />
      </PhoneFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  request: { marginTop: 12 },
});
