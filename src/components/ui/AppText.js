import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';

import getColor from '../../styles/getColor';

/** variant is a typography key; color is a colors or tones key. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const theme = useTheme();
  const textStyle = { color: getColor(theme, color), textAlign: align, flexShrink: 1 };
  return <Text style={[theme.typography[variant], textStyle, style]} {...textProps} />;
}
