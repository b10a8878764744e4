import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../common/ConfirmSheet';

/** Asks before leaving the screen while `hasChanges` is true. */
export function UnsavedChangesGuard({hasChanges}: {hasChanges: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(hasChanges, ({data}) => {
    setBlockedAction(data.action);
    setIsAsking(true);
  });

  return (
    <ConfirmSheet
      isVisible={isAsking}
      title={t('settings.unsaved.title')}
      message={t('settings.unsaved.message')}
      confirmLabel={t('settings.unsaved.discard')}
      onFinished={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setIsAsking(false)}
    />
  );
}
