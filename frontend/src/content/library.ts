import { searchFor, searchKeyOf, type AgeBand, type Area, type Slot } from '@aile-panosu/core';
import packages from './packages.json';
import templates from './templates.json';

export interface TaskTemplate {
  id: string;
  titleTr: string;
  icon: string;
  area: Area;
  ageGroups: AgeBand[];
  defaultPoints: number;
  defaultSlot: Slot;
  /** Topics that a parent may search for and the title does not name. Never shown. */
  keywordsTr?: string;
}

export interface TaskPackage {
  id: string;
  titleTr: string;
  icon: string;
  /** In the order in which a child does them. */
  templateIds: string[];
  weekdays: number[];
}

interface TemplateFilter {
  query?: string;
  ageGroup?: AgeBand | null;
  area?: Area | null;
}

// JSON has no union types, so the content test checks what this cast claims.
export const TASK_TEMPLATES = templates as readonly TaskTemplate[];
export const TASK_PACKAGES: readonly TaskPackage[] = packages;

const SEARCHABLE = TASK_TEMPLATES.map((template) => ({
  template,
  // The title goes last, where the search looks for its verb.
  key: searchKeyOf(`${template.keywordsTr ?? ''} ${template.titleTr}`),
}));

/** The templates that pass every part of the filter, the most commonly wanted first. */
export function findTemplates({ query = '', ageGroup, area }: TemplateFilter): TaskTemplate[] {
  const matches = searchFor(query);
  return SEARCHABLE.filter(({ key }) => matches(key))
    .map(({ template }) => template)
    .filter((template) => !ageGroup || template.ageGroups.includes(ageGroup))
    .filter((template) => !area || template.area === area);
}

export function templatesOf({ templateIds }: TaskPackage): TaskTemplate[] {
  return templateIds.flatMap((id) => TASK_TEMPLATES.filter((template) => template.id === id));
}
