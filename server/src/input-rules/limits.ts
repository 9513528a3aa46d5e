export const MAX_RELATIVE_COUNT = 3;

export const MIN_CYCLE_HOURS = 1;
export const MAX_CYCLE_HOURS = 7;

/** Excludes the owner. */
export const MAX_GROUP_MEMBER_COUNT = 500;
export const MAX_OWNED_GROUP_COUNT = 20;
