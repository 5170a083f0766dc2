import { compareTurkish } from '../text/turkish';
import type {
  BadgeAward,
  Bonus,
  Child,
  Family,
  Goal,
  GoalStep,
  Note,
  Parent,
  Redemption,
  RestDay,
  Reward,
  Task,
  TaskInstance,
} from './entities';
import { ascending, descending, type Comparator } from './order';

/** The rows that phones mirror. A kind's name is that of its table and of its list on the wire. */
export interface RowTypes {
  families: Family;
  parents: Parent;
  children: Child;
  tasks: Task;
  instances: TaskInstance;
  rewards: Reward;
  redemptions: Redemption;
  bonuses: Bonus;
  badges: BadgeAward;
  notes: Note;
  goals: Goal;
  goalSteps: GoalStep;
  restDays: RestDay;
}
export type RowKind = keyof RowTypes;
export type AnyRow = RowTypes[RowKind];

/** The field by which a row names its owner. */
export const OWNER_FIELDS = { families: 'familyId', children: 'childId', goals: 'goalId' } as const;
export type OwnerKind = keyof typeof OWNER_FIELDS;

type OwnerOf<Row> = Row extends { goalId: string }
  ? 'goals'
  : Row extends { childId: string }
    ? 'children'
    : Row extends { familyId: string | null }
      ? 'families'
      : never;

interface RowKindSpec<Row> {
  /** Whose the row is. It is hidden and erased with its owner. */
  owner: Row extends Family ? null : OwnerOf<Row>;
  /** It holds what people type, which an erasure must also take out of the database's files. */
  hasText: boolean;
  /** Ids break ties, so that both phones show one order however the rows reached them. */
  order: Comparator<Row>;
}

export function rowIdOf(row: AnyRow): string {
  return 'id' in row ? row.id : row.userId;
}

const byId = ascending<AnyRow>(rowIdOf);

/** Sync, export, erasure, the scrub, backups and the phone's cache all work from this table. */
export const ROW_KINDS: { [Kind in RowKind]: RowKindSpec<RowTypes[Kind]> } = {
  families: { owner: null, hasText: true, order: byId },
  parents: {
    owner: 'families',
    hasText: true,
    order: ascending((row) => row.joinedAt ?? '', rowIdOf),
  },
  children: { owner: 'families', hasText: true, order: ascending((row) => row.createdAt, rowIdOf) },
  tasks: { owner: 'children', hasText: true, order: ascending((row) => row.createdAt, rowIdOf) },
  instances: { owner: 'children', hasText: false, order: byId },
  rewards: {
    owner: 'families',
    hasText: true,
    order: (a, b) => a.cost - b.cost || compareTurkish(a.title, b.title) || byId(a, b),
  },
  redemptions: {
    owner: 'children',
    hasText: true,
    order: descending((row) => row.createdAt, rowIdOf),
  },
  bonuses: { owner: 'children', hasText: true, order: ascending((row) => row.at, rowIdOf) },
  badges: { owner: 'children', hasText: false, order: ascending((row) => row.awardedAt, rowIdOf) },
  notes: { owner: 'children', hasText: true, order: descending((row) => row.date, rowIdOf) },
  goals: { owner: 'children', hasText: true, order: ascending((row) => row.endDate, rowIdOf) },
  goalSteps: { owner: 'goals', hasText: true, order: ascending((row) => row.order, rowIdOf) },
  restDays: { owner: 'children', hasText: false, order: ascending((row) => row.from, rowIdOf) },
};

type KindOwnedBy<Owner> = {
  [Kind in RowKind]: RowKindSpec<RowTypes[Kind]>['owner'] extends Owner ? Kind : never;
}[RowKind];

export type KindUnder<Owner> = Owner extends OwnerKind
  ? KindOwnedBy<Owner> | KindUnder<KindOwnedBy<Owner>>
  : never;

export function isOwnerKind(kind: RowKind): kind is OwnerKind {
  return kind in OWNER_FIELDS;
}

export function kindsOwnedBy<Owner extends RowKind>(owner: Owner): KindOwnedBy<Owner>[] {
  const kinds = Object.keys(ROW_KINDS) as RowKind[];
  return kinds.filter((kind) => ROW_KINDS[kind].owner === owner) as KindOwnedBy<Owner>[];
}

/** What an owner has, directly or through other rows. Each kind comes after its own owner. */
export function kindsUnder<Owner extends RowKind>(owner: Owner): KindUnder<Owner>[] {
  const below = (kind: RowKind): RowKind[] =>
    kindsOwnedBy(kind).flatMap((owned) => [owned, ...below(owned)]);
  return below(owner) as KindUnder<Owner>[];
}

export const ALL_KINDS: readonly RowKind[] = ['families', ...kindsUnder('families')];
