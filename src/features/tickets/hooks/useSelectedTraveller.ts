import { useState } from 'react';
import type { ActivationDetails } from '../utils/ticketState';

interface SelectedTraveller {
  /** Index into `travellers`. */
  travellerIndex: number;
  selectTraveller: (traveller: ActivationDetails) => void;
}

/** Starts at the first traveller, moves to one who is added, and returns to the first when the selected one expires. */
export function useSelectedTraveller(
  travellers: ActivationDetails[],
): SelectedTraveller {
  const activationIndexes = travellers.map(
    ({ activationIndex }) => activationIndex,
  );
  const [selection, setSelection] = useState({
    activationIndex: activationIndexes[0],
    knownIndexes: activationIndexes,
  });

  const selectedActivationIndex =
    activationIndexes.find(index => !selection.knownIndexes.includes(index)) ??
    selection.activationIndex;
  const travellerIndex = Math.max(
    0,
    activationIndexes.indexOf(selectedActivationIndex),
  );

  if (selectedActivationIndex !== selection.activationIndex) {
    setSelection({
      activationIndex: selectedActivationIndex,
      knownIndexes: activationIndexes,
    });
  }

  return {
    travellerIndex,
    selectTraveller: ({ activationIndex }) =>
      setSelection({ ...selection, activationIndex }),
  };
}
