import { createSelector } from 'reselect';
import type { AccountState } from './accountStore';

/** Newest first. */
export const selectMessages = createSelector(
  [(state: AccountState) => state.documents.messages],
  messages =>
    Array.from(messages.values()).sort((first, second) => second.received_at - first.received_at),
);

export const selectUnreadMessageCount = createSelector(
  [selectMessages],
  messages => messages.filter(message => !message.read).length,
);
