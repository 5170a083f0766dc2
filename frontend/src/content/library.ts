import { searchKeyOf, type AgeBand, type Area, type Slot } from '@aile-panosu/core';
import packages from './packages.json';
import { searchEntryOf, searchIn, type SearchEntry } from './search';
import templates from './templates.json';

export interface TaskTemplate {
  /** Never changes: the ids of a package's tasks are derived from it. */
  id: string;
  titleTr: string;
  icon: string;
  area: Area;
  ageGroups: AgeBand[];
  defaultPoints: number;
  defaultSlot: Slot;
  /** The days on which it repeats, or on which a one-off can start. */
  defaultWeekdays: number[];
  /** It needs an occasion, so as a routine it would end streaks. */
  once?: boolean;
  /** Topics that a parent may search for and the title does not name. Never shown. */
  keywordsTr?: string;
}

export interface TaskPackage {
  id: string;
  titleTr: string;
  icon: string;
  /** Each list is in the order in which a child does it. */
  templateIds: Record<AgeBand, string[]>;
  weekdays: number[];
}

export interface TemplateFilter {
  query: string;
  ageGroup: AgeBand | null;
  area: Area | null;
}

// JSON has no union types, so the content test checks what this cast claims.
export const TASK_TEMPLATES = templates as readonly TaskTemplate[];
export const TASK_PACKAGES: readonly TaskPackage[] = packages;

/** Made by the first search, so that opening the library stems nothing. */
let searchEntries: SearchEntry<TaskTemplate>[] | undefined;

/** The templates that pass every part of the filter: the best match, or the most wanted, first. */
export function findTemplates({
  query = '',
  ageGroup,
  area,
}: Partial<TemplateFilter>): TaskTemplate[] {
  const fits = (template: TaskTemplate): boolean =>
    (!ageGroup || template.ageGroups.includes(ageGroup)) && (!area || template.area === area);
  if (searchKeyOf(query) === '') return TASK_TEMPLATES.filter(fits);
  searchEntries ??= TASK_TEMPLATES.map((template) =>
    searchEntryOf(template, template.titleTr, template.keywordsTr),
  );
  const fitting = searchEntries.filter(({ item }) => fits(item));
  return searchIn(fitting, query);
}

export function templatesOf({ templateIds }: TaskPackage, ageGroup: AgeBand): TaskTemplate[] {
  return templateIds[ageGroup].flatMap((id) =>
    TASK_TEMPLATES.filter((template) => template.id === id),
  );
}
