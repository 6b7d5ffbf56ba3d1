import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../confirm-dialog';

/** Asks before the header button, the back gesture or Android's back button discards typed text. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  // A covered screen cannot show its dialog, so it would block the action without explanation.
  const isFocused = useIsFocused();
  usePreventRemove(hasUnsavedChanges && isFocused, ({ data }) => setBlockedAction(data.action));

  // A screen can close itself just before it renders as saved. That action then goes ahead.
  useEffect(() => {
    if (blockedAction && !hasUnsavedChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasUnsavedChanges, navigation]);

  return (
    <ConfirmDialog
      isDestructive
      isOpen={hasUnsavedChanges && blockedAction !== undefined}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
