import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void }>;
  children: ReactNode;
}

/** The real sheet crashes in Jest, and the library's mock renders even before `present()`. */
const BottomSheetModal = ({ ref, children }: BottomSheetModalProps) => {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  return isPresented ? children : null;
};

module.exports = {
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  BottomSheetModal,
  // FlashList then uses its default scroll view.
  useBottomSheetScrollableCreator: () => undefined,
};
