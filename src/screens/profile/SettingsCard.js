import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';

import LanguageControl from '../../components/settings/LanguageControl';
import { Dialog, ListCard, SegmentedControl } from '../../components/ui';
import { useProgress, useSettings } from '../../context';
import ActionRow from './ActionRow';
import SettingRow from './SettingRow';

const INPUT_PREFERENCES = ['keyboard', 'options'];

export default function SettingsCard() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { settings, updateSettings } = useSettings();
  const { resetProgress } = useProgress();
  const [isResetDialogVisible, setIsResetDialogVisible] = useState(false);

  function confirmReset() {
    resetProgress();
    setIsResetDialogVisible(false);
  }

  return (
    <>
      <ListCard>
        <SettingRow icon="language" title={t('settings.language')}>
          <LanguageControl />
        </SettingRow>
        <SettingRow icon="keypad-outline" title={t('settings.inputPreference')}>
          <SegmentedControl
            label={t('settings.inputPreference')}
            options={INPUT_PREFERENCES.map((value) => ({ value, label: t(`settings.inputs.${value}`) }))}
            value={settings.inputPreference}
            onChange={(inputPreference) => updateSettings({ inputPreference })}
          />
        </SettingRow>
        <SettingRow icon="pulse" title={t('settings.haptics')}>
          <Switch
            aria-label={t('settings.haptics')}
            value={settings.haptics}
            onValueChange={(haptics) => updateSettings({ haptics })}
            trackColor={{ true: colors.primary, false: colors.textMuted }}
            thumbColor={colors.surface}
            activeThumbColor={colors.surface}
          />
        </SettingRow>
        <ActionRow icon="book-outline" title={t('credits.title')} onPress={() => navigation.navigate('Credits')} />
        <ActionRow
          icon="trash-outline"
          title={t('reset.action')}
          isDestructive
          onPress={() => setIsResetDialogVisible(true)}
        />
      </ListCard>
      <Dialog
        isVisible={isResetDialogVisible}
        icon="trash-outline"
        tone="wrong"
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.confirm')}
        cancelLabel={t('common:cancel')}
        onConfirm={confirmReset}
        onCancel={() => setIsResetDialogVisible(false)}
      />
    </>
  );
}
