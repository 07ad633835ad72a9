/**
 * A month calendar for choosing a day up to `lastDay`.
 */

import { useState } from 'react';
import { View } from 'react-native';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import PropTypes from 'prop-types';
import IconButton from '../../design-system/components/IconButton';
import Text from '../../design-system/components/Text';
import Touchable from '../../design-system/components/Touchable';
import { TOUCH_TARGET, radius, row } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import useAnnouncement from '../../design-system/useAnnouncement';
import { toDay } from '../../utils/dates';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const widthOf = (days) => `${days * 14.28}%`;

const useStyles = makeStyles((colors) => ({
  row,
  // Always six weeks high, so that the arrows stay under the finger.
  days: {
    ...row,
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 6 * TOUCH_TARGET,
  },
  day: { width: widthOf(1), justifyContent: 'center', borderRadius: radius.control },
  chosen: { backgroundColor: colors.brass },
}));

function Calendar({ day, lastDay, onChange }) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(day)));
  const title = format(month, 'MMMM yyyy');
  useAnnouncement(title);
  const prefix = format(month, 'yyyy-MM-');

  const renderArrow = (icon, label, months) => {
    const other = startOfMonth(addMonths(month, months));
    const disabled = toDay(other) > lastDay;
    return (
      <IconButton icon={icon} label={label} disabled={disabled} onPress={() => setMonth(other)} />
    );
  };

  const renderDay = (_, index) => {
    const date = String(index + 1);
    const value = prefix + date.padStart(2, '0');
    const restingTone = value > lastDay ? 'outline' : 'text';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={`${date} ${title}`}
        aria-checked={value === day}
        disabled={value > lastDay}
        onPress={() => onChange(value)}
        style={[styles.day, value === day && styles.chosen]}
      >
        <Text centred variant="bodyStrong" tone={value === day ? 'onBrass' : restingTone}>
          {date}
        </Text>
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.row}>
        {renderArrow('play-back-outline', 'Previous year', -12)}
        {renderArrow('chevron-back', 'Previous month', -1)}
        <Text grow centred aria-live="polite" variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {renderArrow('chevron-forward', 'Next month', 1)}
        {renderArrow('play-forward-outline', 'Next year', 12)}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((name) => (
          <Text grow centred key={name} variant="label" tone="muted">
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={title} style={styles.days}>
        <View style={{ width: widthOf(getISODay(month) - 1) }} />
        {Array.from({ length: getDaysInMonth(month) }, renderDay)}
      </View>
    </View>
  );
}

Calendar.propTypes = {
  day: PropTypes.string.isRequired,
  lastDay: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default Calendar;
