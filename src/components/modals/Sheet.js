/**
 * A panel on the bottom edge of an Overlay, with a title and a Close button.
 */

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import ButtonRow from '../../design-system/components/ButtonRow';
import IconButton from '../../design-system/components/IconButton';
import Text from '../../design-system/components/Text';
import {
  column, radius, row, spacing,
} from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  tall: { flex: 1, maxHeight: 640 },
  header: { ...row, padding: spacing.sm, paddingLeft: spacing.lg },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));

function Sheet({
  title, tall = false, actions, onClose, children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { paddingTop: insets.top + spacing.xl }]}>
      <View style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text grow role="heading" aria-level={2} variant="subheading">{title}</Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {children}
        {actions && <View style={styles.actions}><ButtonRow>{actions}</ButtonRow></View>}
      </View>
    </View>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  tall: PropTypes.bool,
  actions: PropTypes.node,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default Sheet;
