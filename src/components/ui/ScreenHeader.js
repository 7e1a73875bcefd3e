import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import Heading from './Heading';
import IconButton from './IconButton';

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${({ theme }) => theme.spacing.xs}px;
`;

// The right margin balances the back button, so that the title is centered on the screen.
const Title = styled(Heading)`
  flex: 1;
  margin-right: ${({ theme }) => theme.sizes.touchTarget}px;
`;

/** A back button and a centered title. */
export default function ScreenHeader({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Bar>
      <IconButton icon="arrow-back" color="text" label={t('back')} onPress={() => navigation.goBack()} />
      <Title align="center" maxFontSizeMultiplier={1.5}>
        {title}
      </Title>
    </Bar>
  );
}
