export { startInbox, type Inbox } from './inbox';
export type { InboxMessage } from './inbox-message';
