import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

/** A vertical ScrollView with the screen margin and a gap between its children. */
export default function ScrollContent({ contentContainerStyle, ...scrollViewProps }) {
  const { spacing } = useTheme();
  const marginStyle = { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm };
  return <ScrollView contentContainerStyle={[marginStyle, contentContainerStyle]} {...scrollViewProps} />;
}
