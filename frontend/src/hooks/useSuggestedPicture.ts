import { useEffect, useRef } from 'react';
import type { Path, PathValue, UseFormReturn } from 'react-hook-form';
import { suggestPicture } from '../content/pictureSuggestions';

export interface PicturedValues {
  title: string;
  icon: string;
}

/** Lets the picture follow the title until the parent taps one. `plain` is for a title that names none. */
export function useSuggestedPicture<Values extends PicturedValues>(
  { subscribe, setValue }: UseFormReturn<Values>,
  { follows, plain }: { follows: boolean; plain: string },
): void {
  const isFollowing = useRef(follows);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type, values }) => {
          if (type !== 'change') return;
          if (name === 'icon') isFollowing.current = false;
          if (name !== 'title' || !isFollowing.current) return;
          const icon = suggestPicture(values.title) ?? plain;
          setValue('icon' as Path<Values>, icon as PathValue<Values, Path<Values>>, {
            shouldDirty: true,
          });
        },
      }),
    [subscribe, setValue, plain],
  );
}
