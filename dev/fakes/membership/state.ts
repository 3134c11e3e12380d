export type FakeMembershipState = Record<never, never>;

export const initialMembershipState: FakeMembershipState = {};

/** The fields that survive a reload of the preview. */
export const persistedMembershipKeys: (keyof FakeMembershipState)[] = [];
