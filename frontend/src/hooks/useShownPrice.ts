import { useState } from 'react';
import { RequestError } from '../api/requestError';

interface ShownPrice {
  cost: number;
  /** Passes on what the call gives. Once the server has refused the price, the new one shows. */
  follow: (call: Promise<void>) => Promise<void>;
}

/** A price never rises under a thumb: it stays as it was when the question came up. */
export function useShownPrice(presentCost: number): ShownPrice {
  const [asked, setAsked] = useState(presentCost);
  return {
    cost: Math.min(asked, presentCost),
    follow: (call) =>
      call.catch((error: unknown) => {
        if (error instanceof RequestError && error.code === 'price_changed')
          setAsked(Number(error.fields?.cost));
        throw error;
      }),
  };
}
