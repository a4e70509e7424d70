import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../constants/palette';
import { useAppSelector } from '../redux/hooks';
import { selectSettings } from '../redux/slices/dataSlice';

interface Theme {
  palette: Palette;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  palette: PALETTES.light,
  isMotionReduced: false,
});

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => ({
      palette: isDark ? PALETTES.dark : PALETTES.light,
      isMotionReduced,
    }),
    [isDark, isMotionReduced],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
