import { useImperativeHandle, useState } from 'react';

export function FakeBottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
