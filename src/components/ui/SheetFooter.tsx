import { createContext, useLayoutEffect, type ReactNode } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';

export const SheetFooterContext = createContext<((footer: ReactNode) => void) | null>(null);

/**
 * Keeps a sheet's main action in view while the rest scrolls, as with large text or the keyboard.
 * It is a child, not a prop of Sheet, because a form's state lives inside the sheet.
 * It overlays the end of the content, so it does not suit a form that ends in a text field.
 */
export default function SheetFooter({ children }: { children: ReactNode }): null {
  const setFooter = useRequiredContext(SheetFooterContext, 'SheetFooterContext');

  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);

  return null;
}
