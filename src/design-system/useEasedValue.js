import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useTheme } from './ThemeContext';

/** An Animated value that eases to `target` whenever that changes. */
export default function useEasedValue(target, { from = target, duration = 250 } = {}) {
  const { reduceMotion } = useTheme();
  const [value] = useState(() => new Animated.Value(from));
  const destination = useRef(from);

  useEffect(() => {
    if (destination.current === target) return;
    destination.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: reduceMotion ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [value, target, duration, reduceMotion]);

  return value;
}
