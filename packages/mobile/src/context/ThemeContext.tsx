// The theme for the chosen appearance, and the system's reduced-motion setting.
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../theme/theme';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

type ThemeValue = Theme & { isMotionReduced: boolean };

const ThemeContext = createContext<ThemeValue | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useSettings().settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);

  const value = useMemo(
    () => ({ ...THEMES[colorScheme], isMotionReduced }),
    [colorScheme, isMotionReduced]
  );

  return (
    <ThemeContext value={value}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): ThemeValue {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
