import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/application/api/error-message';
import { Button, Dialog, FieldError } from '@/design-system';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failure of the confirmed action. It is shown here, because a dialog covers toasts. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { isOpen, title, message, error, onCancel } = props;

  return (
    <Dialog isOpen={isOpen} title={title} message={message} onClose={onCancel}>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        variant={props.isDestructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        isBusy={props.isBusy}
        onPress={props.onConfirm}
      />
      <Button
        variant="secondary"
        label={props.cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
}
