import { StyleSheet } from 'react-native';

import { joinLabels } from '../../utils/joinLabels';
import AppPressable from '../AppPressable';
import Icon from '../Icon';
import OptionCard from '../OptionCard';

export default function ChooserOption({ icon, title, description, onPress }) {
  return (
    <AppPressable
      aria-label={joinLabels(title, description)}
      onPress={onPress}
      style={styles.option}
    >
      <OptionCard icon={icon} title={title} description={description}>
        <Icon name="chevron-right" color="secondaryText" />
      </OptionCard>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: { marginBottom: 10 },
});
