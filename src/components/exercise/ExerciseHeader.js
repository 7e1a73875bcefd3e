import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { getSubtopic } from '../../content';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import { AppText, Column, IconButton, Pill, Row } from '../ui';
import DifficultyBars from './DifficultyBars';
import SessionHeader from './SessionHeader';

const SubtopicRow = styled(Row)`
  padding: 0px ${({ theme }) => theme.spacing.lg}px;
`;

/** The session's progress above the item's subtopic, difficulty and Rule button. */
export default function ExerciseHeader({ item, onOpenRule, ...sessionHeaderProps }) {
  const { t } = useTranslation('exercise');
  const isShortScreen = useIsShortScreen();
  const ruleProps = { icon: 'bulb-outline', label: t('header.rule'), onPress: onOpenRule };

  return (
    <>
      <SessionHeader {...sessionHeaderProps} action={isShortScreen && <IconButton color="primary" {...ruleProps} />} />
      <SubtopicRow $gap="md">
        <Column $fill>
          <AppText variant={isShortScreen ? 'captionStrong' : 'label'} color="textMuted" maxFontSizeMultiplier={1.3}>
            {t(getSubtopic(item.subtopicId).nameKey)}
          </AppText>
        </Column>
        <DifficultyBars difficulty={item.difficulty} />
        {!isShortScreen && <Pill {...ruleProps} />}
      </SubtopicRow>
    </>
  );
}
