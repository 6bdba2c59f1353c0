type Callback = () => void;

const closeHandlers = new Set<Callback>();
let pendingAction: Callback | null = null;

/** Registers a natively presented sheet. Call the returned function once it has been dismissed. */
export function registerPresentedSheet(closeSheet: Callback): Callback {
  closeHandlers.add(closeSheet);
  return () => {
    closeHandlers.delete(closeSheet);
    if (closeHandlers.size > 0) return;
    const action = pendingAction;
    pendingAction = null;
    action?.();
  };
}

/**
 * Closes every registered sheet, and runs `action` after the last dismissal. On iOS, presenting or
 * dismissing a modal route while a sheet's view controller is presented can lock the stack.
 */
export function runAfterSheetDismissal(action: Callback): void {
  if (closeHandlers.size === 0) return action();
  // A second request during the dismissal is the second tap of a double tap.
  pendingAction ??= action;
  closeHandlers.forEach((closeSheet) => closeSheet());
}
