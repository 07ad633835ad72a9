/**
 * The system's appearance: light or dark, and whether to reduce motion.
 */

import {
  createContext, useContext, useEffect, useMemo, useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';
import PropTypes from 'prop-types';
import { themes } from './themes';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [reduceMotion, setReduceMotion] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, []);

  const theme = useMemo(
    () => ({ scheme, colors: themes[scheme], reduceMotion }),
    [scheme, reduceMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

ThemeProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet `describe(colors)`, which is built once per theme. */
export function makeStyles(describe) {
  const sheets = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    sheets[scheme] ??= StyleSheet.create(describe(colors));
    return sheets[scheme];
  };
}
