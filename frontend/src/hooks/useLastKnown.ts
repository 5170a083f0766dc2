import { useState } from 'react';

/** A row, or its last form once it is deleted, so that a form on it keeps what was typed. */
export function useLastKnown<Row>(row: Row | undefined): Row | undefined {
  const [known, setKnown] = useState(row);
  if (row && row !== known) setKnown(row);
  return row ?? known;
}
