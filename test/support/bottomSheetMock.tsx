import { Portal, PortalProvider } from "@gorhom/portal";
import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void }>;
  children: ReactNode;
  onChange: () => void;
}

/**
 * The real sheet crashes in Jest. The library's mock renders inline and before `present()`, so this
 * one restores the presentation state and the portal.
 */
const BottomSheetModal = ({ ref, children, onChange }: BottomSheetModalProps) => {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => {
      setIsPresented(true);
      onChange();
    },
  }));
  return isPresented && <Portal>{children}</Portal>;
};

module.exports = {
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  // FlashList then uses its default scroll view.
  useBottomSheetScrollableCreator: () => undefined,
};
