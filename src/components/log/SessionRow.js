/**
 * A session in the Log. A day's rows join into one card under that day's heading.
 */

import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { isSameDay } from 'date-fns/isSameDay';
import PropTypes from 'prop-types';
import Icon from '../../design-system/components/Icon';
import SectionTitle from '../../design-system/components/SectionTitle';
import Tag from '../../design-system/components/Tag';
import Text from '../../design-system/components/Text';
import Touchable from '../../design-system/components/Touchable';
import { radius, row, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/dates';
import { formatPrecise } from '../../utils/durations';
import { joinParts } from '../../utils/text';
import { sessionShape } from '../shapes';
import { OUTCOMES } from './outcomes';

const useStyles = makeStyles((colors) => ({
  row: {
    ...row,
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  disc: { padding: 9, borderRadius: radius.round },
  success: { backgroundColor: colors.successSoft },
  fail: { backgroundColor: colors.dangerSoft },
  lines: { flex: 1 },
  line: { ...row, gap: spacing.sm },
}));

function SessionRow({
  session, today, timeAbove, timeBelow, onPress,
}) {
  const styles = useStyles();
  const [opensDay, closesDay] = [timeAbove, timeBelow]
    .map((time) => !time || !isSameDay(time, session.startedAt));
  const outcome = OUTCOMES[session.outcome];
  const duration = formatPrecise(session.durationMs);
  const detail = joinParts([formatTimeOfDay(session.startedAt), session.note]);
  const spoken = [session.lockName, duration, detail, session.isBest && 'Best', outcome.label];

  return (
    <>
      {opensDay && <SectionTitle inList title={formatRelativeDay(session.startedAt, today)} />}
      <Touchable
        aria-label={joinParts(spoken, ', ')}
        onPress={() => onPress(session)}
        style={[styles.row, opensDay && styles.first, closesDay && styles.last]}
      >
        <View style={[styles.disc, styles[session.outcome]]}>
          <Icon name={outcome.icon} size={18} tone={outcome.tone} />
        </View>
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text grow variant="bodyStrong" numberOfLines={3}>{session.lockName}</Text>
            <Text
              tabular
              variant="subheading"
              tone={session.outcome === 'fail' ? 'muted' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {duration}
            </Text>
          </View>
          <View style={styles.line}>
            <Text grow variant="small" tone="muted" numberOfLines={2}>{detail}</Text>
            {session.isBest && (
              <Tag label="Best" tone="accent"><Icon name="trophy" size={11} tone="accent" /></Tag>
            )}
          </View>
        </View>
      </Touchable>
    </>
  );
}

SessionRow.propTypes = {
  session: sessionShape.isRequired,
  today: PropTypes.number.isRequired,
  timeAbove: PropTypes.string,
  timeBelow: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};

export default memo(SessionRow, isEqual);
