import { StyleSheet } from 'react-native';
import Svg, { Circle, Image, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

const GRID_STEP = 30;
const GRID_PATH = Array.from({ length: 41 }, (_, index) => {
  const position = (index - 20) * GRID_STEP;
  return `M${position} -600V600M-600 ${position}H600`;
}).join('');

// The parabola y = 110 - x^2 / 80 and the line y = 50 - x / 4, with y pointing down, meet at x = -60 and x = 80.
const PARABOLA_PATH = 'M-240 -610Q0 830 240 -610';
const LINE_PATH = 'M-600 200L600 -100';
const INTERSECTIONS = [
  { x: -60, y: 65 },
  { x: 80, y: 30 },
];

const MARK_BOUNDS = { x: -48, y: -72, width: 96, height: 96 };

const Container = styled.View`
  flex-grow: 1;
  min-height: ${({ $topInset }) => 128 + $topInset}px;
  overflow: hidden;
  border-bottom-left-radius: 32px;
  border-bottom-right-radius: 32px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

/** The mark over a graph of a parabola and a line. It takes the height that the rest of the screen leaves. */
export default function OnboardingHero({ topInset }) {
  const { colors } = useTheme();
  return (
    <Container aria-hidden $topInset={topInset}>
      <Svg width="100%" height="100%" viewBox="-195 -105 390 230" style={StyleSheet.absoluteFill}>
        <Path d={GRID_PATH} stroke={colors.textInverse} strokeOpacity={0.1} />
        <Path d={PARABOLA_PATH} stroke={colors.primarySoft} strokeWidth={3} fill="none" />
        <Path d={LINE_PATH} stroke={colors.star} strokeWidth={3} />
        {INTERSECTIONS.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={7} fill={colors.textInverse} />
        ))}
        <Image href={require('../../../assets/mark.png')} {...MARK_BOUNDS} />
      </Svg>
    </Container>
  );
}
