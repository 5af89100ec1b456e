import { useImperativeHandle, useState } from 'react';

/** The library's own mock shows a modal's content even while it is closed. */
function BottomSheetModal({ ref, children, onDismiss }) {
  const [open, setOpen] = useState(false);
  const dismiss = () => {
    setOpen(false);
    if (open) onDismiss?.();
  };
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss,
    close: dismiss,
  }));
  return open ? children : null;
}

module.exports = {
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
};
