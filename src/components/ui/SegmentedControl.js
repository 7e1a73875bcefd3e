import styled from 'styled-components/native';

import AppText from './AppText';
import Touchable from './Touchable';

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: 3px;
`;

const Thumb = styled.View`
  flex-grow: 1;
  justify-content: center;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.sm}px`};
  border-radius: ${({ theme }) => theme.radii.card - 3}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.surface : theme.colors.transparent)};
`;

/** options is a list of { value, label }; label names the group. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <Track role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Thumb $isSelected={isSelected}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </AppText>
            </Thumb>
          </Segment>
        );
      })}
    </Track>
  );
}
