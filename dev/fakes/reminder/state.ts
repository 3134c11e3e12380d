export type FakeReminderState = Record<never, never>;

export const initialReminderState: FakeReminderState = {};

/** The fields that survive a reload of the preview. */
export const persistedReminderKeys: (keyof FakeReminderState)[] = [];
