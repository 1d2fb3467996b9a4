import { createContext, use, useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlayProps';

const SetParentCoveredContext = createContext<((isCovered: boolean) => void) | undefined>(
  undefined,
);

/** A browser exposes every open dialog to screen readers, so a covered one is hidden from them. */
export function Overlay({ label, onClose, onShow, children }: OverlayProps): ReactElement {
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetParentCoveredContext);

  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <Modal
      transparent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <SetParentCoveredContext value={setIsCovered}>{children}</SetParentCoveredContext>
    </Modal>
  );
}
