import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context';
import { LANGUAGES } from '../../locales';
import { SegmentedControl } from '../ui';

/** Each language is named in that language, so that a learner who cannot read the current one finds theirs. */
export default function LanguageControl({ style }) {
  const { t } = useTranslation('profile');
  const { settings, updateSettings } = useSettings();
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGES.map((language) => ({ value: language, label: t('common:languageName', { lng: language }) }))}
      value={settings.language}
      onChange={(language) => updateSettings({ language })}
      style={style}
    />
  );
}
