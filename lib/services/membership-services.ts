export type MembershipServices = Record<never, never>;
