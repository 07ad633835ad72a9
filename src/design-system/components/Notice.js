/**
 * A warning or an error that stays on the screen, until dismissed if it can be.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { joinParts } from '../../utils/text';
import { radius, row, spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';
import useAnnouncement from '../useAnnouncement';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

const useStyles = makeStyles((colors) => ({
  notice: {
    ...row, paddingLeft: spacing.md, borderWidth: 1, borderRadius: radius.card,
  },
  accent: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  words: { flex: 1, padding: spacing.md },
}));

function Notice({
  title, message, tone = 'accent', onDismiss,
}) {
  const styles = useStyles();
  useAnnouncement(joinParts([title, message], '. '));
  return (
    <View role="alert" style={[styles.notice, styles[tone]]}>
      <Icon name="alert-circle" size={22} tone={tone} />
      <View style={styles.words}>
        {title && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="small">{message}</Text>
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

Notice.propTypes = {
  title: PropTypes.string,
  message: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(['accent', 'danger']),
  onDismiss: PropTypes.func,
};

export default Notice;
