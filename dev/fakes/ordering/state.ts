export type FakeOrderingState = Record<never, never>;

export const initialOrderingState: FakeOrderingState = {};
