export type FakeMediaState = Record<never, never>;

export const initialMediaState: FakeMediaState = {};
