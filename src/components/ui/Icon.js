import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'styled-components/native';

import getColor from '../../styles/getColor';

/** A decorative Ionicons glyph: the control or text beside it carries the label. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={getColor(theme, color)} style={style} aria-hidden />;
}
