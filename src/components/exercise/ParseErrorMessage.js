import { useTranslation } from 'react-i18next';

import useAnnouncement from '../../hooks/useAnnouncement';
import { AppText, Icon, Row } from '../ui';
import { translateHint } from './feedbackText';

export default function ParseErrorMessage({ hint }) {
  const { t } = useTranslation();
  const { title } = translateHint(t, hint);
  useAnnouncement(title);

  return (
    <Row $gap="xs">
      <Icon name="alert-circle" size={18} color="wrong" />
      <AppText variant="label" color="wrong" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
    </Row>
  );
}
