/**
 * The app's icon, name and version.
 */

import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import icon from '../../../assets/icon.json';
import { version } from '../../../package.json';
import Text from '../../design-system/components/Text';
import { spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  about: {
    flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.lg,
  },
  name: { marginTop: spacing.sm },
});

function About() {
  return (
    <View style={styles.about}>
      <Svg aria-hidden width={icon.size} height={icon.size}>
        <Rect width={icon.size} height={icon.size} rx={16} fill={icon.background} />
        {icon.shapes.map(({ path, fill }) => <Path key={path} d={path} fill={fill} />)}
      </Svg>
      <Text variant="subheading" style={styles.name}>Last Pin</Text>
      <Text variant="small" tone="muted">{`Version ${version}`}</Text>
      <Text centred variant="small" tone="muted">No account, no network, no tracking.</Text>
    </View>
  );
}

export default About;
