import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText, Column, ListRow } from '../../components/ui';

/** Opens url in the device's browser. Without a browser, the row shows url as selectable text. */
export default function LinkRow({ title, detail, url }) {
  const { t } = useTranslation('profile');
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <ListRow
      role="link"
      label={[title, detail].filter(Boolean).join(', ')}
      trailingIcon="open-outline"
      onPress={() => Linking.openURL(url).catch(() => setHasFailed(true))}
    >
      <Column $fill>
        <AppText variant="label" color="primary">
          {title}
        </AppText>
        {detail && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
        {hasFailed && (
          <AppText variant="detail" role="alert" selectable>
            {t('credits.linkFailed', { url })}
          </AppText>
        )}
      </Column>
    </ListRow>
  );
}
