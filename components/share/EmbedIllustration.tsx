import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

/** A browser window with the quote form beside a page's text. */
export function EmbedIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width={220} height={128} viewBox="0 0 220 128" aria-hidden>
      <Rect width={220} height={128} rx={12} fill={colors.onHero} />
      {[15, 26, 37].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={14} r={3} fill={colors.onHeroMuted} />
      ))}
      <Rect x={14} y={40} width={62} height={10} rx={5} fill={colors.hero} />
      {[80, 72, 48].map((width, index) => (
        <Rect
          key={width}
          x={14}
          y={60 + index * 13}
          width={width}
          height={6}
          rx={3}
          fill={colors.onHeroMuted}
        />
      ))}
      <Rect x={110} y={26} width={96} height={90} rx={8} fill={colors.onHeroMuted} />
      {[35, 54, 73].map((top) => (
        <Rect key={top} x={119} y={top} width={78} height={13} rx={4} fill={colors.onHero} />
      ))}
      <Rect x={119} y={93} width={78} height={14} rx={4} fill={colors.hero} />
    </Svg>
  );
}
