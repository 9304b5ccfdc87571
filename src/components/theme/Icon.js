import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SIZE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

// Outlines on a 24-unit grid for the subjects that Ionicons lacks.
const CUSTOM_ICON_PATHS = {
  chart: 'M2.5 5.5v13M21.5 5.5v13M8 16.5l8-9M8.5 8.4a.6.6 0 1 0 .01 0M15.5 14.4a.6.6 0 1 0 .01 0',
  metronome: 'M9.5 3h5L19 21H5zM6.3 16h11.4M12 16l7-10',
  'tuning-fork': 'M8.5 3v7.5a3.5 3.5 0 0 0 7 0V3M12 14v7.5',
  piano: 'M3.5 5h17v14h-17zM9.2 13v6M14.8 13v6M8.4 5v8H10V5M14 5v8h1.6V5',
  highlighter: 'M8 12l8-8 4 4-8 8zM8 12l-3 5h6l1-1M4 21h16',
  eraser: 'M3.5 14.5L14 4l6.5 6.5L12 19H8zM8.5 9.5L15 16M12 19h8',
  'keyboard-close':
    'M3 3.5h18v12H3zM7 7.5h.01M10.3 7.5h.01M13.7 7.5h.01M17 7.5h.01M8 11.5h8M9 19l3 2.5 3-2.5',
  'insert-space': 'M4 3h16M4 21h16M12 7v10M9.5 9.5L12 7l2.5 2.5M9.5 14.5L12 17l2.5-2.5',
  'insert-stave': 'M3 4h18M3 8h18M3 12h9M3 16h8M3 20h9M18 13v7M14.5 16.5h7',
};

/** A decorative icon: an Ionicons name or one of the custom ones. `color` is a token or a value. */
export const Icon = memo(function Icon({ name, size = SIZE.icon, color = 'primaryTextColor' }) {
  const resolvedColor = useColors()[color] ?? color;
  const customPath = CUSTOM_ICON_PATHS[name];

  if (!customPath) return <Ionicons name={name} size={size} color={resolvedColor} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={customPath}
        fill="none"
        stroke={resolvedColor}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
