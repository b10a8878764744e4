import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {useAsyncAction} from './useAsyncAction';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows an error when it rejects. */
  onConfirm?: () => Promise<unknown>;
  /** Runs once the confirmed sheet is hidden. Navigating earlier can freeze iOS. */
  onFinished?: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  onFinished,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  const isConfirmedRef = useRef(false);
  const confirmation = useAsyncAction(async () => {
    await onConfirm?.();
    isConfirmedRef.current = true;
    sheetProps.onClose();
  });

  function closeUnlessRunning() {
    if (!confirmation.isRunning) {
      sheetProps.onClose();
    }
  }

  function handleHidden() {
    confirmation.clearFailure();
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onFinished?.();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeUnlessRunning}
      onHidden={handleHidden}
      footer={
        <>
          {confirmation.hasFailed && (
            <Banner tone="danger" message={t('common.actionFailed')} />
          )}
          <Button
            variant="danger"
            label={confirmLabel}
            isBusy={confirmation.isRunning}
            onPress={confirmation.run}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={confirmation.isRunning}
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <AppText>{message}</AppText>
    </Sheet>
  );
}
