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
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    sheetProps.onClose();
  });
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant="danger"
            label={confirmLabel}
            isBusy={confirmation.isRunning}
            onPress={confirmation.run}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <AppText>{message}</AppText>
      {confirmation.hasFailed && (
        <Banner tone="danger" message={t('common.actionFailed')} />
      )}
    </Sheet>
  );
}
