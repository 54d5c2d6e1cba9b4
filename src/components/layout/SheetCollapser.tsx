import { useBottomSheet } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useEffectEvent,
  type ReactElement,
} from 'react';
import { IsInSheetContext } from './Sheet';

/** Lowers the enclosing sheet, if there is one, when it mounts. */
export function SheetCollapser(): ReactElement | null {
  return useContext(IsInSheetContext) ? <CollapseEffect /> : null;
}

function CollapseEffect(): null {
  const collapseSheet = useEffectEvent(useBottomSheet().collapse);

  useEffect(() => {
    collapseSheet();
  }, []);

  return null;
}
