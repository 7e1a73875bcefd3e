import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui';

/**
 * While isEnabled, asks before the screen is removed: by goBack, Android's back button or the iOS
 * swipe. dialogProps replace the default wording. onPrompt is called when the dialog opens.
 */
export default function LeaveConfirmation({ isEnabled, onPrompt, ...dialogProps }) {
  const { t } = useTranslation('exercise');
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => {
    setPendingAction(data.action);
    onPrompt?.();
  });

  function confirmLeave() {
    // The dialog still takes taps while it fades out.
    if (!pendingAction) return;
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return (
    <Dialog
      isVisible={pendingAction !== null}
      icon="exit-outline"
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.cancel')}
      tone="wrong"
      onConfirm={confirmLeave}
      onCancel={() => setPendingAction(null)}
      {...dialogProps}
    />
  );
}
