import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

/** The state of a `ConfirmDialog` that stays open until `runAction` succeeds or is cancelled. */
export function useConfirmedAction(runAction: () => Promise<void>) {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: runAction,
    onSuccess: () => setIsOpen(false),
  });

  return {
    openDialog: () => setIsOpen(true),
    dialogProps: {
      isOpen,
      isBusy: isPending,
      error,
      onConfirm: () => mutate(),
      onCancel: () => {
        // A request that was sent cannot be cancelled, and its failure must stay visible.
        if (isPending) return;
        setIsOpen(false);
        reset();
      },
    },
  };
}
