import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Messages that stay on screen until dismissed, such as a failed save. */
export const notices = createSlice({
  name: 'notices',
  initialState: [] as string[],
  reducers: {
    noticeShown(messages, { payload }: PayloadAction<string>) {
      if (!messages.includes(payload)) messages.push(payload);
    },
    noticeDismissed: (messages, { payload }: PayloadAction<string>) =>
      messages.filter((message) => message !== payload),
  },
});

export const { noticeShown, noticeDismissed } = notices.actions;
