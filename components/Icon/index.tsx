import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the text or control around it carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
