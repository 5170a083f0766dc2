import type { Edit } from '@aile-panosu/core';

export const isSameValue = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** A draft that names the fields in which it differs from what the form showed, if it showed a row. */
export function asEdit<Draft extends object>(draft: Draft, shown?: NoInfer<Draft>): Edit<Draft> {
  const isEdited = (field: string): boolean =>
    !isSameValue(draft[field as keyof Draft], shown?.[field as keyof Draft]);
  return { ...draft, edited: shown && Object.keys(draft).filter(isEdited) };
}
